export { SignInNotice } from "./SignInNotice";
export { StartupGate } from "./StartupGate";
