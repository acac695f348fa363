import { randomUUID } from "expo-crypto";
import { Fragment, useState } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldFrame, ListCard, SectionHeading, showToast } from "@/components/common";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import { EquipmentSheet } from "../lines/EquipmentSheet";
import { LaborSheet } from "../lines/LaborSheet";
import { LineRow } from "../lines/LineRow";
import type { LineFields } from "../lines/LineSheet";
import { MaterialSheet } from "../lines/MaterialSheet";
import { useClockedTime } from "../lines/useClockedTime";
import { useGetTicketOptionsQuery } from "../services/api";
import { LINE_KINDS, type LineKind, MAX_LINE_COUNT, type TicketContent, type TicketLine } from "../ticket";
import { upsertLine } from "../ticketChanges";
import type { TicketDraft } from "../ticketDrafts";
import { FillLaborButton } from "./FillLaborButton";

type LinesFieldProps = {
  form: UseFormReturn<TicketDraft>;
  /** The form's current values. */
  content: TicketContent;
};

export function LinesField({ form, content }: LinesFieldProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const {
    field: { ref, onChange },
    fieldState,
  } = useController({ control: form.control, name: "lines" });
  const { projectId, lines } = content;
  const { currentData: options } = useGetTicketOptionsQuery(projectId, { skip: projectId === "" });
  const { isCovered } = useClockedTime(content);
  const [sheet, setSheet] = useState<{ kind: LineKind; line?: TicketLine }>();
  const editedLine = sheet?.line;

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
    setSheet(undefined);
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
    onSave: saveLine,
    onRemove: editedLine && removeLine,
    onClose: () => setSheet(undefined),
  };

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      {LINE_KINDS.map((kind) => (
        <Fragment key={kind}>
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
          {kind === "labor" && <FillLaborButton content={content} onChange={setLines} />}
        </Fragment>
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
