import Svg, { Path } from "react-native-svg";

import { theme } from "@/constants/theme";

type LogoProps = {
  size: number;
};

export function Logo({ size }: LogoProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        d="M22.5 21v54M39.5 21v54M56.5 21v54M73.5 21v54"
        stroke={theme.colors.primary}
        strokeWidth={9.5}
        strokeLinecap="round"
      />
      <Path d="M11.5 64.5l73-33" stroke={theme.colors.accent} strokeWidth={11} strokeLinecap="round" />
    </Svg>
  );
}
