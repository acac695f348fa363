import type { ForwardRefRenderFunction } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

const STORAGE_KEY = "fontScale";

export function getFontScale(): number {
  return Number(localStorage.getItem(STORAGE_KEY) ?? 1);
}

/** Reloads the app, as Android does when the setting changes. */
export function setFontScale(fontScale: number): void {
  localStorage.setItem(STORAGE_KEY, String(fontScale));
  window.location.reload();
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scaledStyle = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [style, scaledStyle] };
}

/** Simulates the phone's text size setting. react-native-web has none, so its text components are wrapped. */
export function applyFontScale(): void {
  const fontScale = getFontScale();
  if (fontScale === 1) {
    return;
  }
  Object.assign(Dimensions.get("window"), { fontScale });
  Dimensions.addEventListener("change", () => Object.assign(Dimensions.get("window"), { fontScale }));

  for (const component of [Text, TextInput] as unknown as { render: ForwardRefRenderFunction<unknown, TextProps> }[]) {
    const renderText = component.render;
    component.render = (props, ref) => renderText(scaleTextProps(props, fontScale), ref);
  }
}
