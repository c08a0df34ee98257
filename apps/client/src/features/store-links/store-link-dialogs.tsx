import { SalesMailFields } from "@iom/core/contract/sales";
import type { Store } from "@iom/core/contract/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { Dialog } from "../../ui/dialog";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { QrCode } from "../../ui/qr-code";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { showToast } from "../../ui/toast";

const QR_CODE_SIZE = 280;

interface StoreDialogProps {
  store: Store;
  onClose: () => void;
}

export function EmailLinkDialog({ store, onClose }: StoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: SalesMailFields,
    initialValues: { to: store.email },
    async onSubmit(fields) {
      const outcome = await writes.sendStoreLink({ ...fields, storeId: store.id });
      onClose();
      showToast({
        text: outcome === "saved" ? t("storeLinks.sent", { to: fields.to }) : t("outbox.queued"),
      });
    },
  });
  const { control } = form;
  return (
    <FormDialog
      title={t("storeLinks.emailTitle")}
      form={form}
      submitLabel={t("storeLinks.send")}
      onClose={onClose}
    >
      <TextField control={control} name="to" kind="email" label={t("sales.recipient")} />
      <TextField
        control={control}
        name="message"
        kind="multiline"
        label={t("storeLinks.message")}
        isOptional
      />
    </FormDialog>
  );
}

export function QrCodeDialog({
  store,
  url,
  onClose,
}: StoreDialogProps & { url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={store.name} onClose={onClose}>
      <Stack align="center" gap="md">
        <QrCode text={url} label={t("storeLinks.qrCode")} size={QR_CODE_SIZE} />
        <Text color="textMuted" align="center">
          {t("storeLinks.qrHint")}
        </Text>
      </Stack>
    </Dialog>
  );
}
