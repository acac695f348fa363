import { randomUUID } from "expo-crypto";
import { type FieldValues, useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldFrame, ListCard, SectionHeading, showToast } from "@/components/common";
import { theme } from "@/constants/theme";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import { EquipmentSheet } from "../lines/EquipmentSheet";
import { LaborSheet } from "../lines/LaborSheet";
import { LineRow } from "../lines/LineRow";
import type { LineFields } from "../lines/LineSheet";
import { MaterialSheet } from "../lines/MaterialSheet";
import { useClockedTime } from "../lines/useClockedTime";
import { useGetTicketOptionsQuery } from "../services/api";
import { LINE_KINDS, type LineKind, MAX_LINE_COUNT, type TicketLine } from "../ticket";
import { upsertLine } from "../ticketChanges";
import type { OpenSheet, TicketDraft } from "../ticketDrafts";
import { FillLaborButton } from "./FillLaborButton";

type LinesFieldProps = {
  form: UseFormReturn<TicketDraft>;
  /** The form's current values. */
  draft: TicketDraft;
};

export function LinesField({ form, draft }: LinesFieldProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const {
    field: { ref, onChange },
    fieldState,
  } = useController({ control: form.control, name: "lines" });
  const { projectId, lines, openSheet: sheet } = draft;
  const { currentData: options } = useGetTicketOptionsQuery(projectId, { skip: projectId === "" });
  const { isCovered } = useClockedTime(draft);
  const editedLine = sheet?.line;

  // The sheet is one of the form's values, so that its input is stored with the draft.
  function setSheet(openSheet: OpenSheet | null) {
    form.setValue("openSheet", openSheet);
  }

  function setLines(nextLines: TicketLine[]) {
    onChange(nextLines);
    form.clearErrors("lines");
  }

  function openNewLine(kind: LineKind) {
    if (lines.length < MAX_LINE_COUNT) {
      setSheet({ kind });
    } else {
      showToast(t("tickets.validation.tooManyLines", { maxCount: MAX_LINE_COUNT }), "error");
    }
  }

  function saveLine(fields: LineFields<TicketLine>) {
    setLines(upsertLine(lines, { ...fields, id: editedLine?.id ?? randomUUID(), authorId: user.id }));
  }

  function removeLine() {
    setLines(lines.filter(({ id }) => id !== editedLine?.id));
    setSheet(null);
  }

  function renderLine(line: TicketLine) {
    const isEditable = hasRole(user, "foreman") || line.authorId === user.id;
    return (
      <LineRow
        key={line.id}
        line={line}
        isCovered={line.kind === "labor" ? isCovered(line) : undefined}
        onPress={isEditable ? () => setSheet({ kind: line.kind, line }) : undefined}
      />
    );
  }

  const sheetProps = {
    options,
    input: sheet?.input,
    onInput: (input: FieldValues) => setSheet(sheet && { ...sheet, input }),
    onSave: saveLine,
    onRemove: editedLine && removeLine,
    onClose: () => setSheet(null),
  };

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      {LINE_KINDS.map((kind) => (
        <View key={kind} style={styles.section}>
          <SectionHeading
            title={t(`tickets.lines.${kind}.title`)}
            action={{
              label: t("common.add"),
              accessibilityLabel: t(`tickets.lines.${kind}.add`),
              icon: "plus",
              onPress: () => openNewLine(kind),
            }}
          />
          <ListCard>{lines.filter((line) => line.kind === kind).map(renderLine)}</ListCard>
          {kind === "labor" && <FillLaborButton draft={draft} onChange={setLines} />}
        </View>
      ))}
      {sheet?.kind === "labor" && (
        <LaborSheet {...sheetProps} line={editedLine?.kind === "labor" ? editedLine : undefined} />
      )}
      {sheet?.kind === "material" && (
        <MaterialSheet {...sheetProps} line={editedLine?.kind === "material" ? editedLine : undefined} />
      )}
      {sheet?.kind === "equipment" && (
        <EquipmentSheet {...sheetProps} line={editedLine?.kind === "equipment" ? editedLine : undefined} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Without the padding, the Add buttons of two empty sections would overlap.
  section: { gap: theme.spacing.sm, paddingTop: theme.spacing.sm },
});
