import { Share } from "react-native";

export const CAN_SHARE_URL: boolean = true;

export async function shareUrl(url: string): Promise<void> {
  // Android ignores the `url` option.
  await Share.share({ message: url });
}
