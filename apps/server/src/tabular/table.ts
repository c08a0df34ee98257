export type CellType = "text" | "number" | "money" | "date" | "dateTime";

/** A number is an integer or a decimal string, and a `dateTime` is a local "YYYY-MM-DD HH:MM". */
export type Cell = string | number | null;

export interface TableColumn {
  heading: string;
  type: CellType;
}

export interface Table {
  columns: readonly TableColumn[];
  /** Rows, in batches small enough to serialise without stalling the event loop. */
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}
