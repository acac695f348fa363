import { Spinner, Text } from "@/components/common";

import { FaceOval } from "./FaceOval";

type FaceProgressProps = { label: string };

/** Replaces the camera while its captures are processed. */
export function FaceProgress({ label }: FaceProgressProps) {
  return (
    <>
      <FaceOval progress={1}>
        <Spinner size="large" />
      </FaceOval>
      <Text aria-live="polite" variant="headline" align="center">
        {label}
      </Text>
    </>
  );
}
