import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  DateField,
  FilterChips,
  getTimeZoneHint,
  Notice,
  SegmentedField,
  SelectField,
  showToast,
  Text,
  TextField,
  ZonedTimeField,
} from "@/components/common";
import { FormScreen } from "@/components/layout";
import { useCostCodeOptions } from "@/components/pages/hours";
import type { RootStackParamList } from "@/constants/routes";
import { useAppDispatch } from "@/services/redux/hooks";
import { useCompany } from "@/services/session";
import { enqueueSyncItem, type SyncItemInput } from "@/services/sync";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useNow, useToday } from "@/services/useNow";
import { addCalendarDays } from "@/utils/calendar";
import { toWallClockTime } from "@/utils/wallClock";

import { type CrewMember, getNextPunchType, isExpectedPunch, PUNCH_TYPES } from "../crewMembers";
import { describeRefusal } from "../memberLabels";
import { createRecordSchema, type RecordedPunch } from "./recordSchema";

const REASON_PRESETS = ["noPhone", "forgot", "deadBattery"] as const;

type RecordTimeFormProps = RootStackParamList["RecordTime"] & {
  member: CrewMember;
  isStatusCurrent: boolean;
};

export function RecordTimeForm({ projectId, userId, refusedPunch, member, isStatusCurrent }: RecordTimeFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { timeZone } = useCompany();
  const nowMs = useNow();
  const today = useToday();
  const costCodeOptions = useCostCodeOptions();
  const refusal = describeRefusal(member, useDateFormatter());

  // An attempt off site does not say when the worker arrived, unless they asked for that time.
  const { helpRequest, blockedAttempt } = member;
  const failedCheckAt = blockedAttempt?.kind === "face_mismatch" ? blockedAttempt.attemptedAt : undefined;
  const initialTime = toWallClockTime(helpRequest?.firstAttemptAt ?? failedCheckAt ?? nowMs, timeZone);
  const form = useForm({
    resolver: zodResolver(createRecordSchema({ member, timeZone, isStatusCurrent })),
    defaultValues: {
      punchType: helpRequest?.punchType ?? getNextPunchType(member),
      date: initialTime.date,
      time: initialTime.time,
      timeOccurrence: initialTime.occurrence,
      costCodeId: null,
      reason: helpRequest ? t(`crew.causes.${helpRequest.cause}`) : "",
      ...refusedPunch,
    },
  });
  const { control } = form;
  const [punchType, date, reason] = useWatch({ control, name: ["punchType", "date", "reason"] });

  function createItem({ punchType, costCodeId, ...fields }: RecordedPunch): SyncItemInput {
    return punchType === "clock_in"
      ? { type: "foreman_clock_in", userId, entryId: randomUUID(), projectId, costCodeId, ...fields }
      : { type: "foreman_clock_out", userId, ...fields };
  }

  return (
    <FormScreen
      form={form}
      title={t("crew.record.title")}
      subtitle={member.name}
      submitLabel={t(`crew.record.submit.${punchType}`)}
      onSubmit={(punch) => dispatch(enqueueSyncItem(createItem(punch)))}
      onSuccess={() => {
        showToast(t(`clock.confirmations.crew_${punchType}`, { name: member.name }));
        navigation.goBack();
      }}
    >
      {refusal !== undefined && <Notice icon="user-clock" message={refusal} />}
      <SegmentedField
        control={control}
        name="punchType"
        options={PUNCH_TYPES.map((value) => ({ value, label: t(`hours.fields.${value}`) }))}
      />
      {!isExpectedPunch(member, punchType) && (
        <Notice tone="warning" message={t("crew.record.mayConflict", { state: t(`crew.states.${member.state}`) })} />
      )}
      <ZonedTimeField
        control={control}
        name="time"
        label={t("hours.punch.time")}
        hint={getTimeZoneHint(timeZone)}
        date={date}
        timeZone={timeZone}
      />
      <TextField control={control} name="reason" label={t("common.reason")} />
      <FilterChips
        options={REASON_PRESETS.map((preset) => t(`crew.record.reasons.${preset}`)).map((label) => ({
          value: label,
          label,
        }))}
        value={reason}
        onChange={(preset) => form.setValue("reason", preset, { shouldDirty: true, shouldValidate: true })}
      />
      <DateField
        control={control}
        name="date"
        label={t("hours.report.date")}
        minDate={addCalendarDays(today, -1)}
        maxDate={today}
      />
      {punchType === "clock_in" && costCodeOptions.length > 1 && (
        <SelectField control={control} name="costCodeId" label={t("hours.fields.costCode")} options={costCodeOptions} />
      )}
      <Text variant="caption" color="textSecondary">
        {t("crew.record.reviewHint")}
      </Text>
    </FormScreen>
  );
}
