import { ActivityIndicator } from "react-native";

import { Text } from "@/components/common";
import { theme } from "@/constants/theme";

import { FaceOval } from "./FaceOval";

type FaceProgressProps = { label: string };

/** Replaces the camera while its captures are processed. */
export function FaceProgress({ label }: FaceProgressProps) {
  return (
    <>
      <FaceOval progress={1}>
        <ActivityIndicator size="large" color={theme.colors.primary} />
      </FaceOval>
      <Text aria-live="polite" variant="headline" align="center">
        {label}
      </Text>
    </>
  );
}
