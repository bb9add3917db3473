import { AccountStack } from "@/components/navigation/AccountStack";
import { ParentProvider } from "@/components/navigation/ParentProvider";

export const unstable_settings = { anchor: "(tabs)" };

export default function ParentLayout() {
  return <AccountStack RoleProvider={ParentProvider} />;
}
