import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  Button,
  Notice,
  SectionHeading,
  SelectField,
  showToast,
  TextField,
  useFormSubmission,
} from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { markupSchema } from "@/services/formSchemas";
import { getErrorMessage } from "@/services/i18n";
import { joinLabels } from "@/utils/labels";

import {
  type TicketPricing,
  useApproveTicketMutation,
  useGetPricingPreviewQuery,
  useGetRateClassesQuery,
} from "../services/api";
import { LINE_KINDS, type LocalTicket } from "../ticket";
import { useTicketSubtitle } from "../ticketLabels";
import { TotalRow } from "../TotalRow";
import { formatRate } from "./formatRate";
import { PricingBreakdown } from "./PricingBreakdown";

const approvalSchema = z.object({
  // A line with no choice takes the server's default.
  rateClassIds: z
    .array(z.object({ lineId: z.string(), rateClassId: z.string() }))
    .transform((choices) => choices.filter(({ rateClassId }) => rateClassId !== "")),
  laborMarkupPercent: markupSchema,
  materialMarkupPercent: markupSchema,
  equipmentMarkupPercent: markupSchema,
});

type ApprovalFormProps = { ticket: LocalTicket; defaultPricing: TicketPricing };

export function ApprovalForm({ ticket, defaultPricing }: ApprovalFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useTicketSubtitle(ticket);
  const { data: rateClasses = [] } = useGetRateClassesQuery();
  const [approveTicket] = useApproveTicketMutation();
  const form = useForm({
    resolver: zodResolver(approvalSchema),
    // The defaults change when the PM adds a missing rate class.
    values: {
      rateClassIds: defaultPricing.labor.map(({ lineId, rateClassId }) => ({ lineId, rateClassId: rateClassId ?? "" })),
      laborMarkupPercent: String(defaultPricing.laborMarkupPercent),
      materialMarkupPercent: String(defaultPricing.materialMarkupPercent),
      equipmentMarkupPercent: String(defaultPricing.equipmentMarkupPercent),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;

  const { data: options } = approvalSchema.safeParse(useWatch({ control }));
  const preview = useGetPricingPreviewQuery(options ? { id: ticket.id, ...options } : skipToken);
  const pricing = preview.data ?? defaultPricing;
  const grandTotalCents = pricing.hasUnpricedLabor ? undefined : preview.currentData?.grandTotalCents;

  const { submitForm, isSubmitting, errorMessage } = useFormSubmission({
    form,
    // The server refuses any total other than the last one displayed.
    onSubmit: (values) =>
      approveTicket({ id: ticket.id, ...values, expectedGrandTotalCents: pricing.grandTotalCents }).unwrap(),
    onSuccess() {
      // The ticket's screen shows the previous status until its refetch completes.
      showToast(t("tickets.approval.approved"));
      navigation.goBack();
    },
  });

  const rateClassOptions = rateClasses
    .filter(({ isActive }) => isActive)
    .map((rateClass) => ({ value: rateClass.id, label: joinLabels(rateClass.name, formatRate(rateClass)) }));

  const footer = (
    <>
      {preview.isError ? (
        <Notice
          tone="warning"
          title={t("tickets.approval.totalFailed")}
          message={getErrorMessage(preview.error)}
          actionIcon="rotate-right"
          onPress={preview.refetch}
        />
      ) : (
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          <TotalRow label={t("tickets.approval.grandTotal")} cents={grandTotalCents} />
        </>
      )}
      <Button
        label={t("tickets.approval.confirm")}
        isLoading={isSubmitting}
        disabled={preview.isFetching || preview.isError || pricing.hasUnpricedLabor}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScreenContainer
      title={t("tickets.approval.title", { number: ticket.number })}
      subtitle={subtitle}
      background="surface"
      footer={footer}
    >
      {pricing.hasUnpricedLabor && <Notice tone="warning" message={t("errors.unpriced_rate_class")} />}
      {pricing.labor.length > 0 && (
        <SectionHeading
          title={t("tickets.rateClasses.title")}
          action={{
            label: t("common.edit"),
            accessibilityLabel: t("tickets.approval.editRateClasses"),
            onPress: () => navigation.navigate("RateClasses"),
          }}
        />
      )}
      {pricing.labor.map(({ lineId, name, hours }, index) => (
        <SelectField
          key={lineId}
          control={control}
          name={`rateClassIds.${index}.rateClassId`}
          label={`${name} · ${hours} h`}
          options={rateClassOptions}
        />
      ))}
      <SectionHeading title={t("tickets.approval.markups")} />
      {LINE_KINDS.filter((kind) => ticket.lines.some((line) => line.kind === kind)).map((kind) => (
        <TextField
          key={kind}
          control={control}
          name={`${kind}MarkupPercent`}
          label={t(`projects.billing.${kind}MarkupPercent`)}
          inputMode="decimal"
          suffix="%"
        />
      ))}
      {!pricing.hasUnpricedLabor && <PricingBreakdown pricing={pricing} />}
    </ScreenContainer>
  );
}
