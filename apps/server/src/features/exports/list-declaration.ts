import type { InputOf } from "@iom/core/contract/api";
import type { ExportedListName } from "@iom/core/contract/exports";
import type { Language } from "@iom/core/language";
import type { exportFiles } from "@iom/core/locales/export-files";
import type { TFunction } from "i18next";
import type { Context } from "../../context";
import type { Cell, CellType } from "../../tabular/table";
import type { ItemOf } from "./list-items";

export type Heading = keyof typeof exportFiles.en.headings;

export interface CellContext<Query> extends Pick<Context, "company" | "today"> {
  t: TFunction;
  language: Language;
  query: Query;
}

/** A column is left out when its `field` is hidden. Its heading is by default the field's name. */
type ColumnSource<Item> =
  { field: keyof Item & Heading; heading?: undefined } | { field: keyof Item; heading: Heading };

export type ListColumn<Item, Query> = ColumnSource<Item> & {
  /** Text by default. */
  type?: CellType;
  /** By default the cell is the field's value. */
  getCell?: (item: Item, context: CellContext<Query>) => Cell | boolean;
};

export type ColumnsByList = {
  [Name in ExportedListName]: ListColumn<ItemOf<Name>, InputOf<Name>>[];
};
