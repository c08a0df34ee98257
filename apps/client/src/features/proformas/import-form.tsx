import type { Import } from "@iom/core/contract/imports";
import { BANK_FIELDS } from "@iom/core/rules/bank-check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { createUpload, type Upload } from "../../data/writes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { FormScreen } from "../../ui/form/form-screen";
import { FileUpIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { CaptureFailure } from "../documents/capture-failure";
import type { Capture } from "../documents/capture-flow";
import type { CapturedDocument } from "../documents/read-document";
import { ReviewLayout } from "../documents/review-layout";
import { SourcedField } from "../documents/sourced-field";
import { BankDetailField } from "../suppliers/bank-fields";
import { ReviewVerdict } from "../verdicts/review-verdict";
import { toFieldName } from "./field-ids";
import { LineBanners } from "./line-banners";
import { MissingLinesBanner } from "./missing-lines-banner";
import { PackingListDialog } from "./packing-list-dialog";
import { ReviewBankCheck } from "./review-bank-check";
import { ReviewCharges } from "./review-charges";
import { ReviewLines } from "./review-lines";
import type { ReviewStart } from "./review-start";
import { ReviewTotals, TotalSummary } from "./review-totals";
import { SupplierFields } from "./supplier-fields";
import { TermsFields } from "./terms-fields";
import { useImportForm, type ReviewedImport } from "./use-import-form";

interface ImportFormProps {
  title: string;
  start: ReviewStart;
  capture?: Capture;
  savedImport?: Import;
  notice?: ReactNode;
  onSubmit: (fields: ReviewedImport, packingLists: readonly Upload[]) => Promise<void>;
}

/** An import being reviewed, typed, repeated or edited. Nothing is sent until it is saved. */
export function ImportForm({
  title,
  start,
  capture,
  savedImport,
  notice,
  onSubmit,
}: ImportFormProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenPosition();
  const directory = useQuery("getSupplierDirectory", {});
  const [packingLists, setPackingLists] = useState<Upload[]>([]);
  const [isAddingPacking, setIsAddingPacking] = useState(false);
  const { form, store, pages } = useImportForm(start, (fields) => onSubmit(fields, packingLists));
  const { control } = form;
  const { draft, evidence } = start;
  const printedTotal = draft?.total ?? null;
  const packingAction = {
    label: t("proformas.packing.add"),
    icon: FileUpIcon,
    onPress: () => setIsAddingPacking(true),
  };

  function attachPackingList({ attachment }: CapturedDocument): void {
    if (attachment) setPackingLists([...packingLists, createUpload("proforma", attachment)]);
  }

  return (
    <FormScreen
      title={title}
      subtitle={<TotalSummary control={control} printedTotal={printedTotal} />}
      form={form}
      submitAction={{
        label: t("proformas.save"),
        disabledReason: useDisabledReason("createImport"),
      }}
      actions={[{ label: t("common.cancel"), onPress: goBack }]}
      isFullWidth
      isFixed
    >
      <ReviewLayout
        evidence={evidence}
        onFocusField={(fieldId) => pages.focusField(toFieldName(form.getValues(), fieldId))}
      >
        {notice}
        {capture && <CaptureFailure capture={capture} control={control} />}
        {draft && <MissingLinesBanner draft={draft} />}
        <ReviewBankCheck
          control={control}
          suppliers={directory.data}
          hasDocument={draft !== null}
        />
        <Section title={t("common.details")} isPadded>
          <SupplierFields form={form} directory={directory} draft={draft} />
          <TermsFields control={control} hasStage={"status" in start.values} />
        </Section>
        <Section title={t("common.lines")} action={packingAction}>
          <LineBanners control={control} store={store} />
          <ReviewLines control={control} store={store} pages={pages} />
        </Section>
        <ReviewCharges form={form} />
        <ReviewTotals control={control} printedTotal={printedTotal} />
        <ReviewVerdict form={form} savedImport={savedImport} />
        <Section title={t("suppliers.bank.title")} isPadded>
          {BANK_FIELDS.map((field) => (
            <SourcedField key={field} fieldId={`bank.${field}`}>
              <BankDetailField control={control} name={`bank.${field}`} field={field} />
            </SourcedField>
          ))}
        </Section>
        {isAddingPacking && (
          <PackingListDialog
            store={store}
            onAdded={attachPackingList}
            onClose={() => setIsAddingPacking(false)}
          />
        )}
      </ReviewLayout>
    </FormScreen>
  );
}
