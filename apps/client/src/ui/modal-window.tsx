import type { ReactNode } from "react";
import { Modal, Platform, type ModalProps } from "react-native";
import { SafeArea } from "./safe-area";
import { ToastView } from "./toast-host";

/** A window over the app. Android's back button and the Escape key call `onRequestClose`. */
export function ModalWindow({ style, children, ...props }: ModalProps): ReactNode {
  return (
    <Modal supportedOrientations={["portrait", "landscape"]} {...props}>
      <SafeArea style={style}>
        {children}
        {/* A native modal covers the app's own toast. */}
        {Platform.OS !== "web" && <ToastView />}
      </SafeArea>
    </Modal>
  );
}
