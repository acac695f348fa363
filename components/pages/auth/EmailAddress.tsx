import { Text } from "@/components/common";

type EmailAddressProps = { email: string };

/** An address has no spaces to wrap at, so it scales less than the text around it. */
export function EmailAddress({ email }: EmailAddressProps) {
  return (
    <Text variant="bodyBold" align="center" maxFontSizeMultiplier={1.5}>
      {email}
    </Text>
  );
}
