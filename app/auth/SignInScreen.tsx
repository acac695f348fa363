import { SignInForm } from "@/components/pages/auth";
import { SignInNotice } from "@/components/pages/startup";
import type { RootScreenProps } from "@/constants/routes";

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">) {
  return (
    <SignInForm
      notice={<SignInNotice />}
      onCodeSent={(email) => navigation.navigate("EmailCode", { email })}
      onOfficeCodePress={() => navigation.navigate("OfficeCode")}
    />
  );
}
