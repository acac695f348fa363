import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  type Action,
  Button,
  ButtonRow,
  ConfirmationSheet,
  type FormSubmissionOptions,
  Notice,
  useFormSubmission,
} from "@/components/common";

import { ScreenContainer, type ScreenContainerProps } from "./ScreenContainer";

type FormScreenProps<Values extends FieldValues, Output, Result> = FormSubmissionOptions<Values, Output, Result> &
  Pick<
    ScreenContainerProps,
    "title" | "subtitle" | "headerAction" | "backIcon" | "background" | "isScrollable" | "children"
  > & {
    submitLabel: string;
    /** Shown above the buttons, such as a running total. */
    footerHeader?: ReactNode;
    secondaryAction?: Action;
    /** `false` for an editor that saves a draft on every change. */
    confirmsDiscard?: boolean;
  };

/** Navigate away in `onSuccess`: leaving during `onSubmit` would ask the user to discard the changes. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSuccess,
  submitLabel,
  footerHeader,
  secondaryAction,
  confirmsDiscard = true,
  background = "surface",
  children,
  ...screenProps
}: FormScreenProps<Values, Output, Result>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  // `onSuccess` navigates before the reset has cleared `isDirty`.
  const isSavedRef = useRef(false);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmission({
    form,
    onSubmit,
    onSuccess(result) {
      form.reset(form.getValues());
      isSavedRef.current = true;
      onSuccess?.(result);
      isSavedRef.current = false;
    },
  });

  usePreventRemove(confirmsDiscard && isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  const footer = (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {footerHeader}
      <ButtonRow>
        {secondaryAction && <Button variant="secondary" disabled={isSubmitting} {...secondaryAction} />}
        <Button
          variant={background === "dark" ? "onDark" : "primary"}
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenContainer {...screenProps} background={background} footer={footer}>
      {children}
      {blockedAction && (
        <ConfirmationSheet
          isVisible
          isDestructive
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.discard.cancel")}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </ScreenContainer>
  );
}
