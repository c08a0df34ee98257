import type { BankAcknowledgement, Import } from "@iom/core/contract/imports";
import { areSameBankDetails } from "@iom/core/rules/payee";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import type { Action } from "../../ui/action";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";
import { BankVerdict } from "../suppliers/bank-verdict";
import { AcknowledgementDialog } from "./acknowledgement-dialog";

function BannerButton(action: Action): ReactNode {
  return (
    <Stack align="flex-start" style={{ paddingTop: SPACE.sm }}>
      <Button {...action} />
    </Stack>
  );
}

interface AcknowledgedProps {
  order: Import;
  acknowledgement: BankAcknowledgement;
}

function AcknowledgedBanner({ order, acknowledgement }: AcknowledgedProps): ReactNode {
  const { supplierId, supplierName, currency } = order;
  const { accountNumber, swift, beneficiary, checkMethod, note } = acknowledgement;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const askConfirmation = useConfirm();
  const isOwner = useCanCall("approveSupplierAccount");
  const disabledReason = useDisabledReason("addSupplierAccount");

  async function makeAccountUsual(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("paymentDrafts.check.makeUsualTitle"),
      message: t("paymentDrafts.check.makeUsualMessage", {
        supplier: supplierName,
        account: formatAccountNumber(accountNumber),
      }),
      confirmLabel: t("paymentDrafts.check.makeUsual"),
    });
    if (!isConfirmed) return;
    const account = { supplierId, currency, accountNumber, swift, beneficiary };
    await writes.addSupplierAccount({ id: randomUUID(), ...account });
    showToast({ text: t("paymentDrafts.check.madeUsual") });
  }

  const title = t("paymentDrafts.check.done", {
    owner: acknowledgement.ownerName ?? acknowledgement.ownerEmail,
    date: formatter.formatDate(acknowledgement.checkedOn),
  });
  return (
    <Banner tone="info" title={title}>
      <Text>
        {[t(`paymentDrafts.check.method.${checkMethod}`), note].filter(Boolean).join(" · ")}
      </Text>
      <Text>{t("paymentDrafts.check.scope")}</Text>
      {isOwner && (
        <BannerButton
          label={t("paymentDrafts.check.makeUsual")}
          onPress={makeAccountUsual}
          disabledReason={disabledReason}
        />
      )}
    </Banner>
  );
}

/** The warning about an import's bank details, and the owner's answer to it. */
export function ImportBankCheck({ order }: { order: Import }): ReactNode {
  const { bank, bankCheck, acknowledgement } = order;
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isOwner = useCanCall("acknowledgeBankDetails");
  const disabledReason = useDisabledReason("acknowledgeBankDetails");

  if (bankCheck.verdict === "same") return null;
  if (acknowledgement && areSameBankDetails(acknowledgement, bank)) {
    return <AcknowledgedBanner order={order} acknowledgement={acknowledgement} />;
  }
  return (
    <>
      <BankVerdict
        check={bankCheck}
        details={bank}
        supplierCountry={order.supplierCountry}
        hasDocument={order.proformaFile !== null}
      >
        {bankCheck.verdict !== "unreadable" && (
          <BannerButton
            label={t("paymentDrafts.check.open")}
            onPress={() => setIsDialogOpen(true)}
            disabledReason={isOwner ? disabledReason : t("paymentDrafts.check.ownerOnly")}
          />
        )}
      </BankVerdict>
      {isDialogOpen && (
        <AcknowledgementDialog order={order} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
