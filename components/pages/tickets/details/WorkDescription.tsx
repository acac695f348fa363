import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text } from "@/components/common";

type WorkDescriptionProps = { description: string };

export function WorkDescription({ description }: WorkDescriptionProps) {
  const { t } = useTranslation();

  if (description === "") {
    return null;
  }
  return (
    <Card>
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {t("tickets.description")}
        </Text>
        <Text>{description}</Text>
      </View>
    </Card>
  );
}
