import { VatGroups } from "@iom/core/contract/sales-docs";
import type { CalendarDate } from "@iom/core/dates";
import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import type { Currency } from "@iom/core/money/currency";
import type { SalesTotals, VatTreatment } from "@iom/core/rules/sales-totals";
import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import type { SalesLines } from "../../db/schema.generated";
import { loadFrozenParties, type SalesParties } from "./sales-parties";

export type IssuedLine = Selectable<SalesLines>;

/** All that a document's PDF and XML show. None of it changes after the issue. */
export interface IssuedDoc extends SalesParties, SalesTotals {
  kind: SalesDocKind;
  number: string;
  issuedOn: CalendarDate;
  dueOn: CalendarDate | null;
  currency: Currency;
  vatTreatment: VatTreatment;
  notes: string | null;
  lines: IssuedLine[];
  /** An invoice's quote, or a credit note's invoice. */
  source: { number: string; issuedOn: CalendarDate } | null;
}

const source = sql<IssuedDoc["source"]>`(
  select json_build_object('number', number, 'issuedOn', issued_on)
  from sales_docs source where source.id = sales_docs.source_doc_id
)`;

export async function loadIssuedDoc(ctx: Context, id: string): Promise<IssuedDoc> {
  const parties = await loadFrozenParties(ctx, id);
  const doc = await ctx.db
    .selectFrom("salesDocs")
    .selectAll()
    .select(source.as("source"))
    .where("id", "=", id)
    .$narrowType<{ number: string; issuedOn: CalendarDate }>()
    .executeTakeFirstOrThrow();
  const lines = await ctx.db
    .selectFrom("salesLines")
    .selectAll()
    .where("salesDocId", "=", id)
    .orderBy("position")
    .execute();
  const vatGroups = VatGroups.parse(doc.vatGroups);
  return { ...doc, ...parties, vatGroups, lines, currency: ctx.company.baseCurrency };
}
