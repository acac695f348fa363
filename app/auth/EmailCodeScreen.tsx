import { EmailCodeForm } from "@/components/pages/auth";
import type { RootScreenProps } from "@/constants/routes";

export function EmailCodeScreen({ route }: RootScreenProps<"EmailCode">) {
  return <EmailCodeForm email={route.params.email} />;
}
