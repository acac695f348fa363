import { Text } from "@/components/common";
import { theme } from "@/constants/theme";

type EmailAddressProps = { email: string };

export function EmailAddress({ email }: EmailAddressProps) {
  return (
    <Text variant="bodyBold" align="center" maxFontSizeMultiplier={theme.maxEmailFontScale}>
      {email}
    </Text>
  );
}
