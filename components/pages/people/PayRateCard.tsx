import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/common";
import { formatMoney } from "@/utils/format";

import { PayRateSheet } from "./PayRateSheet";
import type { User } from "./services/api";

type PayRateCardProps = {
  user: User;
};

export function PayRateCard({ user }: PayRateCardProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { hourlyRateCents } = user;

  return (
    <>
      <ListCard>
        <ListRow
          icon="dollar-sign"
          title={t("people.pay.title")}
          subtitle={
            hourlyRateCents === null
              ? t("people.pay.notSet")
              : t("people.pay.perHour", { rate: formatMoney(hourlyRateCents) })
          }
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      {isSheetVisible && <PayRateSheet user={user} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
