import type { Store } from "@iom/core/contract/stores";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { MailIcon, PlusIcon, QrCodeIcon, RefreshCwIcon } from "../../ui/icons";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { LinkPanel } from "../links/link-panel";
import { QrCodeDialog } from "../links/qr-code-dialog";
import { EmailLinkDialog } from "./email-link-dialog";

function StoreLink({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const disabledReason = useDisabledReason("createStoreLink");
  const query = useQuery("getStoreLink", { storeId: store.id });
  const [openDialog, setOpenDialog] = useState<"email" | "qrCode">();
  const closeDialog = (): void => setOpenDialog(undefined);
  const createLink = (): Promise<unknown> =>
    writes.createStoreLink({ id: randomUUID(), storeId: store.id });

  async function replaceLink(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("storeLinks.replaceTitle"),
      message: t("storeLinks.replaceMessage"),
      confirmLabel: t("storeLinks.replace"),
      isDestructive: true,
    });
    if (isConfirmed) await createLink();
  }

  if (!query.data) return <QueryPlaceholder query={query} />;
  const { link } = query.data;
  if (!link) {
    return (
      <Stack gap="md" align="flex-start">
        <Text color="textMuted">{t("storeLinks.hint")}</Text>
        <Button
          label={t("storeLinks.create")}
          icon={PlusIcon}
          disabledReason={disabledReason}
          onPress={createLink}
        />
      </Stack>
    );
  }

  const actions = [
    { label: t("storeLinks.email"), icon: MailIcon, onPress: () => setOpenDialog("email") },
    { label: t("storeLinks.qrCode"), icon: QrCodeIcon, onPress: () => setOpenDialog("qrCode") },
    { label: t("storeLinks.replace"), icon: RefreshCwIcon, onPress: replaceLink, disabledReason },
  ];
  return (
    <>
      <LinkPanel {...link} actions={actions} />
      {openDialog === "email" && <EmailLinkDialog store={store} onClose={closeDialog} />}
      {openDialog === "qrCode" && (
        <QrCodeDialog
          title={store.name}
          hint={t("storeLinks.qrHint")}
          url={link.url}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function StoreLinkSection({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  if (!useCanCall("getStoreLink")) return null;
  return (
    <Section title={t("storeLinks.title")} isPadded>
      {store.isArchived ? (
        <Text color="textMuted">{t("storeLinks.archived")}</Text>
      ) : (
        <StoreLink store={store} />
      )}
    </Section>
  );
}
