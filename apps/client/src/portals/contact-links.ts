import { Linking } from "react-native";
import { runAction } from "../ui/action";

function openUrl(url: string): void {
  void runAction(() => Linking.openURL(url));
}

export function callPhone(phone: string): void {
  openUrl(`tel:${phone.replace(/[^+\d]/g, "")}`);
}

export function composeEmail(email: string): void {
  openUrl(`mailto:${email}`);
}
