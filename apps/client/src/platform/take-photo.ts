import { i18n } from "@iom/core/locales/i18n";
import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from "expo-image-picker";
import { Alert, Linking } from "react-native";
import { reportError } from "./crash-reports";
import { pickFiles } from "./pick-files";

async function pickImageFile(): Promise<string | null> {
  const [file] = await pickFiles({ contentTypes: ["image/*"] });
  return file?.uri ?? null;
}

/** A system alert, because it also shows over a dialog. */
function askForAlternative(): Promise<"file" | "settings" | null> {
  return new Promise((resolve) => {
    Alert.alert(
      i18n.t("phone.cameraDenied"),
      i18n.t("phone.cameraDeniedHint"),
      [
        { text: i18n.t("common.cancel"), style: "cancel", onPress: () => resolve(null) },
        { text: i18n.t("phone.openSettings"), onPress: () => resolve("settings") },
        { text: i18n.t("documents.pickFile"), onPress: () => resolve("file") },
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

/**
 * The URI of a new photo, or of a picked file when the camera is denied or missing. Null when the
 * user cancels. A browser always grants the permission, and opens its own camera or file picker.
 */
export async function takePhoto(options?: ImagePickerOptions): Promise<string | null> {
  const { granted, canAskAgain } = await requestCameraPermissionsAsync();
  if (granted) {
    try {
      const { assets } = await launchCameraAsync(options);
      return assets?.[0]?.uri ?? null;
    } catch (error) {
      reportError(error);
      return pickImageFile();
    }
  }

  const alternative = canAskAgain ? "file" : await askForAlternative();
  if (alternative === "settings") await Linking.openSettings();
  return alternative === "file" ? pickImageFile() : null;
}
