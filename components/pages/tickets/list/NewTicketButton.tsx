import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { FloatingButton } from "@/components/common";

type NewTicketButtonProps = { projectId?: string };

export function NewTicketButton({ projectId }: NewTicketButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FloatingButton
      label={t("tickets.new")}
      icon="plus"
      onPress={() => navigation.navigate("Ticket", { ticketId: randomUUID(), isNew: true, projectId })}
    />
  );
}
