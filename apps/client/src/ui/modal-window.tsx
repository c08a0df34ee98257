import type { ReactNode } from "react";
import { Modal, Platform, type ModalProps } from "react-native";
import { SafeArea } from "./safe-area";
import { ToastView } from "./toast-host";

/**
 * react-native-web clears `role` on a modal that another one covers, but keeps `aria-modal`, which
 * needs a role. It then falls back on this prop.
 */
const ROLE_PROPS: object = Platform.OS === "web" ? { accessibilityRole: "dialog" } : {};

/** A window over the app. Android's back button and the Escape key call `onRequestClose`. */
export function ModalWindow({ style, children, ...props }: ModalProps): ReactNode {
  return (
    <Modal supportedOrientations={["portrait", "landscape"]} {...ROLE_PROPS} {...props}>
      <SafeArea style={style}>
        {children}
        {/* A native modal covers the app's own toast. */}
        {Platform.OS !== "web" && <ToastView />}
      </SafeArea>
    </Modal>
  );
}
