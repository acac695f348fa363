import { useForm } from "react-hook-form";

import { ModalSheet, type ModalSheetProps } from "./ModalSheet";
import { SheetForm, type SheetFormLabels } from "./SheetForm";

type ConfirmationSheetProps = ModalSheetProps &
  SheetFormLabels & {
    /** The sheet closes when the returned promise resolves, and shows the error when it rejects. */
    onConfirm: () => unknown;
  };

export function ConfirmationSheet(props: ConfirmationSheetProps) {
  return (
    <ModalSheet {...props}>
      {props.children}
      <ConfirmationForm {...props} />
    </ModalSheet>
  );
}

function ConfirmationForm({ confirmLabel, cancelLabel, isDestructive, onConfirm, onClose }: ConfirmationSheetProps) {
  const form = useForm();

  return (
    <SheetForm
      form={form}
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      isDestructive={isDestructive}
      onSubmit={() => onConfirm()}
      onClose={onClose}
    />
  );
}
