import FontAwesome6 from "@expo/vector-icons/FontAwesome6";

import { type ColorName, theme, type Tone } from "@/constants/theme";

/** The name of a free, solid Font Awesome 6 icon. */
export type IconName = string;

/** How a status or a category is marked. */
export type Appearance = { icon: IconName; tone: Tone };

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
};

export function Icon({ name, size = 18, color = "primary" }: IconProps) {
  return <FontAwesome6 aria-hidden solid name={name} size={size} color={theme.colors[color]} />;
}
