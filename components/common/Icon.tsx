import FontAwesome6 from "@expo/vector-icons/FontAwesome6";

import { type ColorName, theme, type Tone } from "@/constants/theme";

/** The name of a free, solid Font Awesome 6 icon. */
export type IconName = string;

/** How a status or a category is marked. */
export type Appearance = { icon: IconName; tone: Tone };

const MAX_FONT_SCALE = 1.4;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon that is part of a label and grows with it. */
  allowFontScaling?: boolean;
};

export function Icon({ name, size = 18, color = "primary", allowFontScaling = false }: IconProps) {
  return (
    <FontAwesome6
      aria-hidden
      solid
      name={name}
      size={size}
      color={theme.colors[color]}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}
