import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from "react-native";

import { theme } from "@/constants/theme";

/** Returns a top border that shows once the content has scrolled, so clipped text does not run into the header. */
export function useScrollDivider() {
  const [isScrolled, setIsScrolled] = useState(false);
  const dividerStyle: ViewStyle = {
    borderTopWidth: 1,
    borderTopColor: isScrolled ? theme.colors.divider : theme.colors.transparent,
  };

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > 0);
  }

  return { dividerStyle, handleScroll };
}
