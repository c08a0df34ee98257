import { QUOTE_VALIDITY_DAYS, type SalesDocFields } from "@iom/core/contract/sales";
import { describePaymentTerm } from "@iom/core/locales/describe-payment-term";
import { computeSalesTotals, getLineVatPct, type VatTreatment } from "@iom/core/rules/sales-totals";
import { memo, useDeferredValue, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { Fact } from "../../ui/fact";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { NotesField } from "../../ui/form/notes-field";
import type { DraftOf } from "../../ui/form/use-form";
import { Caption } from "../../ui/text";
import { StoreField } from "../stores/store-field";
import { DocFooter } from "./doc-footer";
import { MarginAmount, useMarginNote } from "./margin-amount";
import { MissingDetails } from "./missing-details";
import { estimateMargin, priceDraftLine } from "./price-draft-lines";
import { SalesLineEditor } from "./sales-line-editor";
import type { DraftKind } from "./sales-navigation";
import { TotalFacts } from "./sales-totals";
import { useOffers, type Offers, type SalesForm } from "./use-offers";

const HEADER_MAX_WIDTH = 640;

interface DraftTotalsProps {
  drafts: DraftOf<typeof SalesDocFields>["lines"];
  offers: Offers;
  vatTreatment: VatTreatment;
}

const DraftTotals = memo(function DraftTotals({
  drafts,
  offers,
  vatTreatment,
}: DraftTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency, defaultVatPct } = useCompany();
  const lines = (drafts ?? [])
    .map((draft) => priceDraftLine(draft, offers.byProductId.get(draft.productId), baseCurrency))
    .filter((line) => line !== null);
  const taxedLines = lines.map(({ net, offer, vatPct }) => ({
    net,
    vatPct: getLineVatPct(offer?.vatPct ?? vatPct ?? defaultVatPct, vatTreatment),
  }));
  const margin = estimateMargin(lines, baseCurrency);
  const marginNote = useMarginNote(margin);

  return (
    <>
      <TotalFacts
        totals={computeSalesTotals(taxedLines, baseCurrency)}
        vatTreatment={vatTreatment}
      />
      {margin && (
        <Fact label={t("sales.margin")}>
          <MarginAmount margin={margin} />
          <Caption align="right">{marginNote}</Caption>
        </Fact>
      )}
    </>
  );
});

/** Adds up the lines after a keystroke is painted, not before. */
function DeferredTotals({
  form,
  ...props
}: Omit<DraftTotalsProps, "drafts"> & { form: SalesForm }): ReactNode {
  const drafts = useDeferredValue(useWatch({ control: form.control, name: "lines" }));
  return <DraftTotals drafts={drafts} {...props} />;
}

export function SalesDocFormFields({
  kind,
  form,
}: {
  kind: DraftKind;
  form: SalesForm;
}): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const offers = useOffers(form);
  const storeId = useWatch({ control, name: "storeId" });
  const { data: store } = useQuery("getStore", storeId ? { id: storeId } : null);
  const vatTreatment = store?.vatTreatment ?? "domestic";
  const dueOnHint =
    kind === "quote"
      ? t("sales.dueOnHint", { count: QUOTE_VALIDITY_DAYS })
      : store && t("sales.dueOnTermHint", { term: describePaymentTerm(store, t) });

  const notesField = <NotesField control={control} name="notes" hint={t("sales.notesHint")} />;
  return (
    <>
      {kind === "invoice" && <MissingDetails store={store} />}
      <View style={{ maxWidth: HEADER_MAX_WIDTH }}>
        <FieldRow>
          <StoreField
            control={control}
            name="storeId"
            onSelect={(id) => offers.applyStorePrices(id)}
          />
          <DateField
            control={control}
            name="dueOn"
            label={t(`sales.${kind}.dueOn`)}
            hint={dueOnHint}
          />
        </FieldRow>
      </View>
      <SalesLineEditor form={form} offers={offers} isExempt={vatTreatment !== "domestic"} />
      <DocFooter notes={notesField}>
        <DeferredTotals form={form} offers={offers} vatTreatment={vatTreatment} />
      </DocFooter>
    </>
  );
}
