import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

/** The ids of the open sheets, topmost last. */
const OpenSheetIdsContext = createContext<string[]>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

/**
 * Renders sheets above `children`, and hides `children` from screen readers while one is open. `aria-modal` cannot do
 * that: Android ignores it, and iOS hides only the siblings of its view.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);

  return (
    <OpenSheetIdsContext value={openSheetIds}>
      <SetOpenSheetIdsContext value={setOpenSheetIds}>
        <Portal.Host>
          {/* A collapsable view would reparent the native screens whenever `aria-hidden` changes. */}
          <View collapsable={false} aria-hidden={openSheetIds.length > 0} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </SetOpenSheetIdsContext>
    </OpenSheetIdsContext>
  );
}

/** Registers the calling sheet with `SheetHost` while it is mounted. */
export function useSheetRegistration(): { isCovered: boolean } {
  const sheetId = useId();
  const openSheetIds = useContext(OpenSheetIdsContext);
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);

  useEffect(() => {
    setOpenSheetIds?.((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds?.((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);

  return { isCovered: openSheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
