import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../ui/dialog";
import { QrCode } from "../../ui/qr-code";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const QR_CODE_SIZE = 280;

interface QrCodeDialogProps {
  title: string;
  hint: string;
  url: string;
  onClose: () => void;
}

export function QrCodeDialog({ title, hint, url, onClose }: QrCodeDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack align="center" gap="md">
        <QrCode text={url} label={t("storeLinks.qrCode")} size={QR_CODE_SIZE} />
        <Text color="textMuted" align="center">
          {hint}
        </Text>
      </Stack>
    </Dialog>
  );
}
