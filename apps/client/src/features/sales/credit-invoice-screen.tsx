import { CreditNoteFields, type CreditLineInput } from "@iom/core/contract/sales";
import type { Creditable } from "@iom/core/contract/sales-docs";
import { assertCreditable, computeCreditTotals } from "@iom/core/rules/credit-notes";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany, useDisabledReason } from "../../data/member";
import { useSnapshot } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { useConfirm } from "../../ui/confirm";
import { EmptyState } from "../../ui/empty-state";
import { FormScreen } from "../../ui/form/form-screen";
import { NotesField } from "../../ui/form/notes-field";
import { useForm } from "../../ui/form/use-form";
import { CircleCheckIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { CreditLines, priceCreditDraft, type CreditForm } from "./credit-lines";
import { DocFooter } from "./doc-footer";
import { TotalFacts } from "./sales-totals";

function CreditTotals({ form, invoice }: { form: CreditForm; invoice: Creditable }): ReactNode {
  const { baseCurrency } = useCompany();
  const drafts = useWatch({ control: form.control, name: "lines" });
  const lines = invoice.lines
    .map((line, index) => priceCreditDraft(drafts?.[index], line, baseCurrency))
    .filter((line) => line !== null);
  const totals = computeCreditTotals(lines, invoice.remainingVatGroups, baseCurrency);
  return <TotalFacts totals={totals} vatTreatment={invoice.vatTreatment} />;
}

function CreditNoteEditor({ invoice }: { invoice: Creditable }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const askConfirmation = useConfirm();
  const leaveForm = useLeaveForm("CreditNote");
  const disabledReason = useDisabledReason("issueCreditNote");
  const [id] = useState(randomUUID);
  const form = useForm({
    schema: CreditNoteFields,
    initialValues: {
      lines: invoice.lines.map((line): CreditLineInput => ({
        invoiceLineId: line.id,
        qty: 0,
        reason: line.productId === null ? "not_returned" : "returned",
        unitReduction: null,
      })),
    },
    async onSubmit(fields) {
      for (const [index, line] of invoice.lines.entries()) {
        const request = fields.lines[index];
        if (request) assertCreditable(line, request, `lines.${index}`, baseCurrency);
      }
      const isConfirmed = await askConfirmation({
        title: t("creditNotes.issueTitle"),
        message: t("creditNotes.issueMessage"),
        confirmLabel: t("sales.issueConfirm"),
      });
      if (!isConfirmed) return;
      const outcome = await writes.issueCreditNote({ ...fields, id, invoiceId: invoice.id });
      leaveForm({ id, isNew: true, isOnServer: outcome === "saved" });
    },
  });

  function creditEverything(): void {
    for (const [index, line] of invoice.lines.entries()) {
      form.setValue(`lines.${index}.qty`, line.remainingQty, { shouldDirty: true });
    }
  }

  const notesField = <NotesField control={form.control} name="notes" hint={t("sales.notesHint")} />;
  return (
    <FormScreen
      title={t("creditNotes.new")}
      subtitle={`${invoice.number} · ${invoice.issuedTo}`}
      form={form}
      submitAction={{ label: t("creditNotes.issue"), disabledReason }}
      isFullWidth
    >
      <Section
        title={t("common.lines")}
        action={{ label: t("creditNotes.creditAll"), onPress: creditEverything }}
      >
        <CreditLines form={form} lines={invoice.lines} />
      </Section>
      <DocFooter notes={notesField}>
        <CreditTotals form={form} invoice={invoice} />
      </DocFooter>
    </FormScreen>
  );
}

export function CreditInvoiceScreen({ route }: RouteProps<"CreditInvoice">): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshot("getCreditable", route.params);
  if (!query.data) return <LoadingScreen title={t("creditNotes.new")} query={query} />;

  const lines = query.data.lines.filter((line) => line.remainingQty > 0);
  if (lines.length > 0) return <CreditNoteEditor invoice={{ ...query.data, lines }} />;
  return (
    <Screen title={t("creditNotes.new")}>
      <EmptyState icon={CircleCheckIcon} title={t("creditNotes.nothingLeft")} />
    </Screen>
  );
}
