import { getRequired } from "@iom/core/collections";
import { Formatter } from "@iom/core/format";
import type { Language } from "@iom/core/language";
import { SALES_DOC_KINDS, type SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { getTranslator } from "@iom/core/locales/translator";
import { hasPermissions, HIDDEN } from "@iom/core/permissions";
import type { Context } from "../../context";
import { SHOWN_TABLES, type RowKey } from "./audited-tables";
import type { Row, View } from "./declaration";
import { RowStore } from "./row-store";

const FORMATTERS = { en: new Formatter("en"), fr: new Formatter("fr") };

export interface LogReader {
  rows: RowStore;
  /** Amounts read in the currencies of just before event `eventId`, or by default of now. */
  getView: (eventId?: number) => View;
}

export function findSalesDocKind(entity: string, row: Row): SalesDocKind | undefined {
  return entity === "sales_docs" ? SALES_DOC_KINDS.find((kind) => kind === row.kind) : undefined;
}

export function getRowTitle(entity: string, row: Row, { t }: View): string {
  const salesDocKind = findSalesDocKind(entity, row);
  return t(salesDocKind ? `sales.${salesDocKind}.one` : getRequired(SHOWN_TABLES, entity).title);
}

export function getRowName(entity: string, row: Row, view: View): string | null {
  return getRequired(SHOWN_TABLES, entity).getName?.(row, view) || null;
}

function canReadRow(entity: string, row: Row, { actor: { permissions } }: View): boolean {
  const { rights, kindRights } = getRequired(SHOWN_TABLES, entity);
  if (!hasPermissions(permissions, rights)) return false;
  return !kindRights || kindRights.listReadableKinds(permissions).includes(row.kind ?? "");
}

/** Loads the rows of `keys`, and those that they cite. */
export async function createLogReader(
  ctx: Context,
  language: Language,
  keys: readonly RowKey[],
): Promise<LogReader> {
  const rows = await RowStore.load(ctx, keys);
  const t = getTranslator(language);

  function getView(eventId?: number): View {
    const view: View = {
      company: ctx.company,
      actor: ctx.actor,
      t,
      formatter: FORMATTERS[language],
      getRow: (entity, entityId) => (entityId ? rows.getRow({ entity, entityId }, eventId) : {}),
      getName(entity, entityId) {
        const row = view.getRow(entity, entityId);
        if (!canReadRow(entity, row, view)) return HIDDEN;
        return getRowName(entity, row, view) ?? getRowTitle(entity, row, view);
      },
    };
    return view;
  }
  return { rows, getView };
}
