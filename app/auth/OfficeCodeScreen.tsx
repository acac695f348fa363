import { OfficeCodeForm } from "@/components/pages/auth";

export function OfficeCodeScreen() {
  return <OfficeCodeForm />;
}
