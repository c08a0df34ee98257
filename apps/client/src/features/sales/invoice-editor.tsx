import { listUnique } from "@iom/core/collections";
import { InvoiceFields, type Invoice } from "@iom/core/contract/sales";
import { useRef, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useCompany, useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { useConfirm } from "../../ui/confirm";
import { Fact } from "../../ui/fact";
import { FormScreen } from "../../ui/form/form-screen";
import type { DraftOf, Form } from "../../ui/form/use-form";
import { useRecordForm } from "../../ui/form/use-record-form";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { StoreField } from "../stores/store-field";
import { InvoiceLineEditor } from "./invoice-line-editor";
import { MarginAmount, useMarginNote } from "./margin-amount";
import { estimateMargin, priceDraftLine } from "./price-draft-lines";
import { SalesTotals } from "./sales-totals";

function InvoiceFormFields({ form }: { form: Form<DraftOf<typeof InvoiceFields>> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { baseCurrency } = useCompany();
  const storeId = useWatch({ control: form.control, name: "storeId" });
  const lines = useWatch({ control: form.control, name: "lines" }) ?? [];
  const productIds = listUnique(lines.map((line) => line.productId ?? null));
  const { data: offers = [] } = useQuery(
    "findOffers",
    { storeId, productIds },
    { keepPreviousData: true },
  );

  const pricedLines = lines.map((line) =>
    priceDraftLine(
      line,
      offers.find((offer) => offer.id === line.productId),
      baseCurrency,
    ),
  );
  const completeLines = pricedLines.filter((line) => line !== null);
  const margin = estimateMargin(completeLines, baseCurrency);
  const marginNote = useMarginNote(margin);

  /** Suggested prices follow the store. Typed ones stay. */
  async function applyStorePrices(newStoreId: string): Promise<void> {
    const newOffers = await api.findOffers({ storeId: newStoreId, productIds });
    for (const [index, line] of pricedLines.entries()) {
      if (!line || line.unitPrice !== line.offer.price) continue;
      const price = newOffers.find((offer) => offer.id === line.offer.id)?.price;
      form.setValue(`lines.${index}.unitPrice`, price, { shouldDirty: true });
    }
  }

  return (
    <>
      <Stack style={styles.narrow}>
        <StoreField control={form.control} name="storeId" onSelect={applyStorePrices} />
      </Stack>
      <InvoiceLineEditor form={form} offers={offers} pricedLines={pricedLines} />
      {completeLines.length > 0 && (
        <Stack style={[styles.narrow, styles.totals]}>
          <SalesTotals lines={completeLines} />
          <Fact label={t("sales.margin")}>
            <MarginAmount margin={margin} />
            <Caption>{marginNote}</Caption>
          </Fact>
        </Stack>
      )}
    </>
  );
}

export function InvoiceEditor({
  draft,
  storeId,
}: {
  draft?: Invoice;
  storeId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const leaveForm = useLeaveForm("Invoice");
  const disabledReason = useDisabledReason("issueInvoice");
  const shouldIssue = useRef(false);
  const form = useRecordForm({
    schema: InvoiceFields,
    record: draft,
    blankValues: { storeId, lines: [] },
    create: (fields) => writes.createInvoice({ ...fields, shouldIssue: shouldIssue.current }),
    update: (fields) => writes.updateInvoice({ ...fields, shouldIssue: shouldIssue.current }),
    // An issued draft stays on its own screen, which now shows the invoice.
    onSaved: (saved) => (draft && shouldIssue.current ? undefined : leaveForm(saved)),
  });

  function saveDraft(): Promise<void> {
    shouldIssue.current = false;
    return form.submit();
  }

  async function issueInvoice(): Promise<void> {
    const question = {
      title: t("sales.issueTitle"),
      message: t("sales.issueMessage"),
      confirmLabel: t("sales.issueConfirm"),
    };
    const isValid = await form.trigger();
    if (isValid && !(await askConfirmation(question))) return;
    shouldIssue.current = true;
    await form.submit();
  }

  async function voidDraft(id: string): Promise<void> {
    const question = {
      title: t("sales.void"),
      message: t("sales.voidMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    if (await askConfirmation(question)) await writes.voidInvoice({ id });
  }

  return (
    <FormScreen
      title={t(draft ? "sales.draftTitle" : "sales.new")}
      form={form}
      submitAction={{ label: t("sales.issue"), onPress: issueInvoice, disabledReason }}
      actions={[
        { label: t("sales.saveDraft"), onPress: saveDraft },
        draft && {
          label: t("sales.void"),
          isDestructive: true,
          onPress: () => voidDraft(draft.id),
        },
      ]}
      isFullWidth
    >
      <InvoiceFormFields form={form} />
    </FormScreen>
  );
}

export function NewInvoiceScreen({ route }: RouteProps<"NewInvoice">): ReactNode {
  return <InvoiceEditor storeId={route.params?.storeId} />;
}

const useStyles = createStyles(({ isWide }) => ({
  narrow: { width: isWide ? 360 : "100%" },
  totals: { alignSelf: "flex-end" },
}));
