import type { Import } from "@iom/core/contract/imports";
import type { ImportBalance } from "@iom/core/contract/supplier-payments";
import { resolvePayee } from "@iom/core/rules/payee";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { Button } from "../../ui/button";
import { SendIcon } from "../../ui/icons";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { DraftStatusLabel } from "./draft-status";
import { NewDraftDialog } from "./new-draft-dialog";

interface ImportDraftProps {
  order: Import;
  account: ImportBalance;
}

/** The import's unpaid draft, or the way to prepare one. */
export function ImportDraft({ order, account }: ImportDraftProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const disabledReason = useDisabledReason("createPaymentDraft");
  const drafts = useQuery("listPaymentDrafts", { importId: order.id, filter: "unpaid" });
  const draft = drafts.data?.items[0];
  const payee = resolvePayee(order);

  return (
    <Section title={t("paymentDrafts.next")}>
      {draft && (
        <LedgerRow
          label={t(`paymentDrafts.purpose.${draft.purpose}`)}
          details={[`${t("paymentDrafts.preparedOn")} ${formatter.formatDate(draft.preparedOn)}`]}
          onPress={() => navigator.open(toRecord("PaymentDraft", draft.id))}
        >
          <Stack align="flex-end">
            <Amount value={draft.amount} currency={draft.currency} />
            <DraftStatusLabel status={draft.status} />
          </Stack>
        </LedgerRow>
      )}
      {draft?.status !== "ready" && (
        <Stack align="flex-start" style={{ paddingTop: SPACE.md }}>
          <Button
            label={t("paymentDrafts.prepare")}
            icon={SendIcon}
            onPress={() => setIsDialogOpen(true)}
            disabledReason={typeof payee === "string" ? t(`errors.${payee}`) : disabledReason}
          />
        </Stack>
      )}
      {isDialogOpen && (
        <NewDraftDialog order={order} account={account} onClose={() => setIsDialogOpen(false)} />
      )}
    </Section>
  );
}
