import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/components/common";

/** Returns a function that shows `message` and leaves the screen. */
export function useCloseEditor(): (message: string) => void {
  const navigation = useNavigation();

  return (message) => {
    showToast(message);
    // After a double press, the second call would leave the list too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
