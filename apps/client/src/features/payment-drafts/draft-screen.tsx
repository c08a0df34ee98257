import type { PaymentDraft } from "@iom/core/contract/payment-drafts";
import { findTransferFileRefusal, isSepaTransfer } from "@iom/core/rules/transfer-formats";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery, useUncachedQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { TextLink } from "../../navigation/link";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { useScreenPosition } from "../../navigation/use-screen-position";
import type { Action } from "../../ui/action";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Columns } from "../../ui/columns";
import { useConfirm } from "../../ui/confirm";
import { Fact } from "../../ui/fact";
import { DownloadIcon, TrashIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { HistorySection } from "../audit/record-history";
import { DRAFT_TONES, DraftStatusLabel } from "./draft-status";
import { TransferFields } from "./transfer-fields";
import { TransferFileDialog } from "./transfer-file-dialog";
import { useRecordAction } from "./use-record-action";

const BASIS_TONES = {
  usual: "success",
  usual_by_default: "warning",
  acknowledged: "info",
} as const;

function useDiscardAction(id: string): Action {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const { goBack } = useScreenPosition();

  async function discardDraft(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("paymentDrafts.discardTitle"),
      message: t("paymentDrafts.discardMessage"),
      confirmLabel: t("paymentDrafts.discard"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writes.discardPaymentDraft({ id });
    goBack();
  }

  return {
    label: t("paymentDrafts.discard"),
    icon: TrashIcon,
    isDestructive: true,
    onPress: discardDraft,
    disabledReason: useDisabledReason("discardPaymentDraft"),
  };
}

function DraftDetails({ draft }: { draft: PaymentDraft }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t("common.details")}>
      <Fact label={t("imports.one")}>
        <TextLink to={toRecord("Import", draft.importId)}>{draft.importRef}</TextLink>
      </Fact>
      <Fact label={t("paymentDrafts.preparedOn")}>{formatter.formatDate(draft.preparedOn)}</Fact>
    </Section>
  );
}

function DraftView({ draft }: { draft: PaymentDraft }): ReactNode {
  const { status, payee } = draft;
  const { t } = useTranslation();
  const company = useQuery("getCompany", {}).data;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const discardAction = useDiscardAction(draft.id);
  const recording = useRecordAction(draft);
  const disabledReason = useDisabledReason("downloadTransferFile");
  const openImportAction = useOpenAction({
    label: t("paymentDrafts.openImport"),
    to: toRecord("Import", draft.importId),
    endpoint: "getImport",
  });
  const fileRefusal = payee && findTransferFileRefusal(payee);
  const fileAction = {
    label: t("paymentDrafts.file.title"),
    icon: DownloadIcon,
    onPress: () => setIsDialogOpen(true),
    disabledReason: fileRefusal ? t(`errors.${fileRefusal}`) : disabledReason,
  };

  return (
    <Screen
      title={`${t(`paymentDrafts.purpose.${draft.purpose}`)} ${draft.importRef}`}
      subtitle={draft.supplierName}
      primaryAction={payee ? fileAction : openImportAction}
      actions={[discardAction]}
    >
      <Stack gap="md" align="flex-start">
        <Stack gap="xs">
          <DraftStatusLabel status={status} />
          <Amount variant="figure" value={draft.amount} currency={draft.currency} />
          {payee && <Text color="textMuted">{t("paymentDrafts.neverPays")}</Text>}
        </Stack>
        {recording.action && <Button {...recording.action} />}
      </Stack>
      <Columns aside={<DraftDetails draft={draft} />}>
        {status !== "ready" && (
          <Banner tone={DRAFT_TONES[status]} title={t(`paymentDrafts.notReady.${status}`)}>
            {status !== "paid" && <Text>{t("paymentDrafts.prepareAgain")}</Text>}
          </Banner>
        )}
        {payee && (
          <Banner tone={BASIS_TONES[payee.basis]} title={t(`paymentDrafts.basis.${payee.basis}`)} />
        )}
        {payee && <TransferFields draft={draft} payee={payee} />}
      </Columns>
      <HistorySection kind="payment_drafts" recordId={draft.id} />
      {recording.dialog}
      {isDialogOpen && payee && company && (
        <TransferFileDialog
          draft={draft}
          isSepa={isSepaTransfer(payee.accountNumber, draft.currency)}
          company={company}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

export function PaymentDraftScreen({ route }: RouteProps<"PaymentDraft">): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  // Never from the cache: a draft that was ready yesterday may be blocked today.
  const query = useUncachedQuery("getPaymentDraft", { id });
  if (query.data && !query.error) return <DraftView draft={query.data} />;
  return <LoadingScreen title={t("paymentDrafts.one")} query={query} />;
}
