export { DeleteAccountButton } from "./DeleteAccountButton";
export { DeletionSummary } from "./DeletionSummary";
export { PrivacyPolicyRow } from "./PrivacyPolicyRow";
export { ProfileForm } from "./ProfileForm";
export { ProfileRow } from "./ProfileRow";
export { SignOutRow } from "./SignOutRow";
export { WebPlatformRow } from "./WebPlatformRow";
