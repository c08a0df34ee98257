import type { AccountingSummary, Period } from "@iom/core/contract/accounting";
import type { InputOf } from "@iom/core/contract/api";
import { exportFiles } from "@iom/core/locales/export-files";
import { getTranslator } from "@iom/core/locales/translator";
import { sql } from "kysely";
import type { Context } from "../../context";
import type { StreamedFile } from "../../http/handler";
import type { TableColumn } from "../../tabular/table";
import { writeTable } from "../../tabular/write-table";
import { selectDocumentTotals, selectPeriodDocs, VAT_GROUPS } from "./period-docs";

type VatReport = Pick<AccountingSummary, "documents" | "vatTotals">;

/** One statement, so that a document issued meanwhile cannot make the two sets of totals differ. */
export function getVatReport(ctx: Context, period: Period): Promise<VatReport> {
  const documents = sql<VatReport["documents"]>`(
    select to_json(totals) from (${selectDocumentTotals(period)}) totals
  )`;
  const vatTotals = sql<VatReport["vatTotals"]>`(
    select coalesce(json_agg(totals order by "vatTreatment", "vatPct"::numeric desc), '[]')
    from (
      select vat_treatment as "vatTreatment", trim_scale("vatPct")::text as "vatPct",
        sum(sign * net)::text as net, sum(sign * vat)::text as vat
      from ${selectPeriodDocs(period)} docs, ${VAT_GROUPS}
      group by vat_treatment, vat_group."vatPct"
    ) totals
  )`;
  return ctx.db
    .selectNoFrom([documents.as("documents"), vatTotals.as("vatTotals")])
    .executeTakeFirstOrThrow();
}

export async function exportVat(ctx: Context, query: InputOf<"exportVat">): Promise<StreamedFile> {
  const t = getTranslator(query.language);
  const { headings, fileNames } = exportFiles[query.language];
  const { documents, vatTotals } = await getVatReport(ctx, query);

  const columns: TableColumn[] = [
    { heading: headings.vatTreatment, type: "text" },
    { heading: headings.vatPct, type: "number" },
    { heading: headings.net, type: "money" },
    { heading: headings.vat, type: "money" },
  ];
  const rows = vatTotals.map(({ vatTreatment, vatPct, net, vat }) => [
    t(`accounting.accounts.${vatTreatment}`),
    vatPct,
    net,
    vat,
  ]);
  const totalRow = [t("common.total"), null, documents.net, documents.vat];
  const table = {
    name: fileNames.vat,
    dates: [query.from, query.to],
    columns,
    batches: [[...rows, totalRow]],
  };
  return writeTable(ctx, table, query);
}
