import {
  createContext,
  type PropsWithChildren,
  type Ref,
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { Keyboard, StyleSheet, type TextInputInstance, View, type ViewInstance } from "react-native";

import { theme } from "@/constants/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";

export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  disabled?: boolean;
};

/** Provided by a scrolling container; scrolls the given descendant into view. */
export const ScrollToViewContext = createContext<((view: ViewInstance) => void) | null>(null);

type FieldFrameProps = PropsWithChildren<{
  /** Takes `field.ref`: react-hook-form calls `focus` on the first invalid field. */
  ref?: Ref<{ focus: () => void }>;
  label?: string;
  hint?: string;
  error?: string;
  inputRef?: RefObject<TextInputInstance | null>;
}>;

export function FieldFrame({ ref, label, hint, error, inputRef, children }: FieldFrameProps) {
  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = useContext(ScrollToViewContext);

  function scrollIntoView() {
    if (viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  }

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef?.current?.focus();
      scrollIntoView();
    },
  }));

  // The footer rises with the keyboard and can cover the focused input.
  const handleKeyboardShow = useEffectEvent(() => {
    if (inputRef?.current?.isFocused()) {
      scrollIntoView();
    }
  });

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <View ref={viewRef} collapsable={false} style={styles.frame}>
      {label !== undefined && <Text>{label}</Text>}
      {children}
      {error !== undefined && (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="circle-exclamation" size={14} color="danger" allowFontScaling />
          <Text variant="captionMedium" color="danger">
            {error}
          </Text>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: theme.spacing.sm },
  error: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
});
