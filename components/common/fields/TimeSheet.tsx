import { zodResolver } from "@hookform/resolvers/zod";
import { format, parse } from "date-fns";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ButtonRow } from "../ButtonRow";
import { SegmentedField } from "./SegmentedField";
import { TextField } from "./TextField";
import { ModalSheet } from "../sheets/ModalSheet";
import { SheetForm } from "../sheets/SheetForm";

/** Any day on which the device's zone has no daylight-saving change. */
const REFERENCE_DATE = new Date(2000, 0, 1);
const PERIOD_OPTIONS = ["AM", "PM"].map((period) => ({ value: period, label: period }));
const INPUT_PROPS = { inputMode: "numeric", maxLength: 2, selectTextOnFocus: true } as const;

type TimeSheetProps = {
  label: string;
  /** `HH:mm`, or empty. */
  value: string | null;
  onSelect: (time: string) => void;
  onClose: () => void;
};

/** Open while mounted. */
export function TimeSheet({ label, value, onSelect, onClose }: TimeSheetProps) {
  const { t } = useTranslation();
  const schema = z.object({
    hour: z
      .string()
      .trim()
      .regex(/^(0?[1-9]|1[0-2])$/, t("forms.integerRange", { min: 1, max: 12 })),
    minute: z
      .string()
      .trim()
      .regex(/^[0-5]?\d$/, t("forms.integerRange", { min: 0, max: 59 })),
    period: z.string(),
  });
  const [hour = "", minute = "00", period = "AM"] = value
    ? format(parse(value, "HH:mm", REFERENCE_DATE), "h mm a").split(" ")
    : [];
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { hour, minute, period } });

  function selectTime(parts: z.output<typeof schema>) {
    onSelect(format(parse(`${parts.hour} ${parts.minute} ${parts.period}`, "h m a", REFERENCE_DATE), "HH:mm"));
  }

  return (
    <ModalSheet isVisible title={label} onClose={onClose}>
      <SheetForm form={form} confirmLabel={t("common.done")} onSubmit={selectTime} onClose={onClose}>
        <ButtonRow>
          <TextField control={form.control} name="hour" label={t("forms.hour")} {...INPUT_PROPS} />
          <TextField control={form.control} name="minute" label={t("forms.minute")} {...INPUT_PROPS} />
        </ButtonRow>
        <SegmentedField control={form.control} name="period" options={PERIOD_OPTIONS} />
      </SheetForm>
    </ModalSheet>
  );
}
