export { SignedOutStack as default } from "@/components/navigation/SignedOutStack";

export const unstable_settings = { anchor: "sign-in" };
