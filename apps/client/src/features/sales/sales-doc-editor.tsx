import { SalesDocFields } from "@iom/core/contract/sales";
import type { SalesDoc } from "@iom/core/contract/sales-docs";
import { AppError } from "@iom/core/errors";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import type { WriteOutcome } from "../../data/outbox";
import { writes } from "../../data/writes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { useConfirm } from "../../ui/confirm";
import { FormScreen } from "../../ui/form/form-screen";
import type { DraftOf } from "../../ui/form/use-form";
import { useRecordForm } from "../../ui/form/use-record-form";
import { HistorySection } from "../audit/record-history";
import { SalesDocFormFields } from "./sales-doc-fields";
import { RECORD_SCREENS, type DraftKind } from "./sales-navigation";
import { useReservedStockQuestion } from "./use-reserved-stock-question";

type Values = DraftOf<typeof SalesDocFields>;

type Write = (flags: {
  shouldIssue: boolean;
  takesReservedStock: boolean;
}) => Promise<WriteOutcome>;

/** The zero rate of an exempt sale was not typed, so it does not follow to another store. */
export function toLineValues({ lines, vatTreatment }: SalesDoc): Values["lines"] {
  return lines.map(({ productId, description, qty, unitPrice, discountPct, vatPct }) => ({
    productId,
    description,
    qty,
    unitPrice,
    discountPct,
    vatPct: vatTreatment === "domestic" ? vatPct : null,
  }));
}

interface SalesDocEditorProps {
  kind: DraftKind;
  draft?: SalesDoc;
  blankValues?: Values;
}

export function SalesDocEditor({ kind, draft, blankValues }: SalesDocEditorProps): ReactNode {
  const { t } = useTranslation();
  const getReservedStockQuestion = useReservedStockQuestion();
  const askConfirmation = useConfirm();
  const leaveForm = useLeaveForm(RECORD_SCREENS[kind]);
  const disabledReason = useDisabledReason("issueSalesDoc");
  const shouldIssue = useRef(false);
  const form = useRecordForm({
    schema: SalesDocFields,
    record: draft && { ...draft, lines: toLineValues(draft) },
    blankValues,
    create: (fields) => sendWrite((flags) => writes.createSalesDoc({ ...fields, ...flags, kind })),
    update: (fields) => sendWrite((flags) => writes.updateSalesDoc({ ...fields, ...flags })),
    // An issued draft stays on its own screen, which now shows the document.
    onSaved: (saved) => (draft && shouldIssue.current ? undefined : leaveForm(saved)),
  });

  async function sendWrite(write: Write): Promise<WriteOutcome> {
    try {
      return await write({ shouldIssue: shouldIssue.current, takesReservedStock: false });
    } catch (error) {
      const isReserved = error instanceof AppError && error.code === "stock_reserved";
      if (!isReserved || !(await askConfirmation(getReservedStockQuestion(error)))) throw error;
      return write({ shouldIssue: true, takesReservedStock: true });
    }
  }

  function saveDraft(): Promise<void> {
    shouldIssue.current = false;
    return form.submit();
  }

  async function issueDoc(): Promise<void> {
    const question = {
      title: t(`sales.${kind}.issueTitle`),
      message: t(`sales.${kind}.issueMessage`),
      confirmLabel: t("sales.issueConfirm"),
    };
    const isValid = await form.trigger();
    if (isValid && !(await askConfirmation(question))) return;
    shouldIssue.current = true;
    await form.submit();
  }

  async function voidDraft(id: string): Promise<void> {
    const question = {
      title: t("sales.voidTitle"),
      message: t("sales.voidMessage"),
      confirmLabel: t("sales.void"),
      isDestructive: true,
    };
    if (await askConfirmation(question)) await writes.voidSalesDoc({ id });
  }

  return (
    <FormScreen
      title={t(`sales.${kind}.${draft ? "draft" : "new"}`)}
      form={form}
      submitAction={{ label: t(`sales.${kind}.issue`), onPress: issueDoc, disabledReason }}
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
      <SalesDocFormFields kind={kind} form={form} />
      {draft && <HistorySection kind="sales_docs" recordId={draft.id} />}
    </FormScreen>
  );
}
