import { Camera, CameraView, type BarcodeType } from "expo-camera";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { prepareBarcodeDecoder } from "../../platform/barcode-decoder";
import { runAction } from "../../ui/action";
import { Banner } from "../../ui/banner";
import { IconButton } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { FieldFrame } from "../../ui/form/field";
import { ScanBarcodeIcon } from "../../ui/icons";
import { Input } from "../../ui/input";
import { SystemSettingsButton } from "../../ui/system-settings-button";
import { Text } from "../../ui/text";

const BARCODE_TYPES: BarcodeType[] = [
  "ean13",
  "ean8",
  "upc_a",
  "upc_e",
  "itf14",
  "code128",
  "code39",
];

type CameraStatus = "starting" | "ready" | "unavailable";

async function startCamera(): Promise<CameraStatus> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return "unavailable";
  await prepareBarcodeDecoder();
  return "ready";
}

interface ScannerProps {
  onScan: (code: string) => unknown;
}

function ScannerDialog({ onScan, onClose }: ScannerProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CameraStatus>("starting");
  const hasScanned = useRef(false);
  useEffect(() => void startCamera().then(setStatus, () => setStatus("unavailable")), []);

  function acceptCode(code: string): void {
    // The camera reports the same barcode on every frame.
    if (hasScanned.current || code === "") return;
    hasScanned.current = true;
    onClose();
    void runAction(() => onScan(code));
  }

  return (
    <Dialog title={t("products.scan")} onClose={onClose}>
      {status === "unavailable" ? (
        <Banner tone="warning" title={t("products.noCamera")}>
          <Text>{t("products.noCameraHint")}</Text>
          <SystemSettingsButton />
        </Banner>
      ) : (
        <View aria-hidden style={styles.viewfinder}>
          {status === "ready" && (
            <CameraView
              facing="back"
              barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
              onBarcodeScanned={({ data }) => acceptCode(data)}
              onMountError={() => setStatus("unavailable")}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.guide} />
        </View>
      )}
      <FieldFrame label={t("products.typeCode")} error={undefined}>
        <Input
          label={t("products.typeCode")}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={({ nativeEvent }) => acceptCode(nativeEvent.text.trim())}
        />
      </FieldFrame>
    </Dialog>
  );
}

/** Reads one barcode with the camera, or takes it typed where the camera cannot be used. */
export function ScanButton({ onScan }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t("products.scan")}
        icon={ScanBarcodeIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScannerDialog onScan={onScan} onClose={() => setIsOpen(false)} />}
    </>
  );
}

// The colours lie over video, so they do not follow the theme.
const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "black",
  },
  guide: { width: "80%", height: "45%", borderWidth: 2, borderColor: "white" },
});
