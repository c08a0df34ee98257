import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import { LIMITS } from "@iom/core/limits";
import type { SpreadsheetKind, SpreadsheetRow } from "@iom/core/spreadsheets";
import type { OpeningFailure, Sheet } from "@iom/reader/spreadsheets/open-spreadsheet";
import type { SheetAnswers, SheetReading } from "@iom/reader/spreadsheets/read-sheet";
import { useEffect, useRef, useState } from "react";
import { api } from "../../data/api";
import { useCompany } from "../../data/member";
import { refreshQueries } from "../../data/query-cache";
import {
  openSpreadsheetOnDevice,
  readSheetOnDevice,
} from "../../platform/documents/read-spreadsheet";
import { readFileBytes } from "../../platform/file-bytes";
import type { LocalFile } from "../../platform/local-file";
import { useWritableFields } from "./use-writable-fields";

export type Stage = "opening" | "reading" | "checking" | "importing";

/** What the user has chosen. */
export interface Selection {
  fileName: string;
  sheets: readonly Sheet[];
  sheet: Sheet;
  answers: SheetAnswers;
}

export interface Review extends Selection {
  reading: SheetReading;
  /** The dry run of `reading`. Null until the server has answered. */
  report: SpreadsheetReport | null;
}

type State =
  | { status: "empty" }
  | { status: "unreadable"; fileName: string; failure: OpeningFailure }
  | { status: "inReview"; review: Review }
  | { status: "imported"; report: SpreadsheetReport };

export interface SpreadsheetImport {
  state: State;
  /** The work in progress, if any. */
  stage: Stage | null;
  openFile: (file: LocalFile) => Promise<void>;
  changeSelection: (selection: Selection) => Promise<void>;
  importRows: (review: Review, rows: SpreadsheetRow[]) => Promise<void>;
  cancelTask: () => void;
}

export function useSpreadsheetImport(kind: SpreadsheetKind): SpreadsheetImport {
  const { baseCurrency } = useCompany();
  const fields = useWritableFields(kind);
  const [state, setState] = useState<State>({ status: "empty" });
  const [stage, setStage] = useState<Stage | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  function cancelTask(): void {
    controller.current?.abort();
    setStage(null);
  }

  /** Aborts the previous task, so that a late answer never replaces a newer one. */
  async function runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    cancelTask();
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      await task(signal);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) setStage(null);
    }
  }

  async function reviewSelection(selection: Selection, signal: AbortSignal): Promise<void> {
    setStage("reading");
    const options = { ...selection.answers, kind, fields, baseCurrency };
    const reading = await readSheetOnDevice(selection.sheet, options, signal);
    setState({ status: "inReview", review: { ...selection, reading, report: null } });
    if (!("rows" in reading.result)) return;

    setStage("checking");
    const report = await api.checkSpreadsheet({ kind, rows: reading.result.rows });
    if (!signal.aborted)
      setState({ status: "inReview", review: { ...selection, reading, report } });
  }

  async function openFile(file: LocalFile, signal: AbortSignal): Promise<void> {
    const fileName = file.name;
    if (file.size > LIMITS.fileBytes) {
      setState({ status: "unreadable", fileName, failure: { reason: "too_large" } });
      return;
    }
    setStage("opening");
    const opening = await openSpreadsheetOnDevice(await readFileBytes(file), kind, signal);
    if ("failure" in opening) {
      setState({ status: "unreadable", fileName, failure: opening.failure });
      return;
    }
    const { sheets, guessedSheet } = opening;
    const kept = state.status === "inReview" ? keepChoices(state.review, sheets) : null;
    await reviewSelection({ fileName, sheets, sheet: guessedSheet, answers: {}, ...kept }, signal);
  }

  async function importRows(review: Review, rows: SpreadsheetRow[]): Promise<void> {
    setStage("importing");
    try {
      // Not through the outbox, which would store megabytes. Sending the rows twice is harmless.
      setState({ status: "imported", report: await api.importSpreadsheet({ kind, rows }) });
    } catch (error) {
      // The data may have changed since the dry run.
      setState({ status: "inReview", review: { ...review, report: null } });
      throw error;
    }
    void refreshQueries();
  }

  return {
    state,
    stage,
    openFile: (file) => runTask((signal) => openFile(file, signal)),
    changeSelection: (selection) => runTask((signal) => reviewSelection(selection, signal)),
    importRows: (review, rows) => runTask(() => importRows(review, rows)),
    cancelTask,
  };
}

/** A corrected file, which has the same sheet and headings, keeps the columns that were chosen. */
function keepChoices(
  { sheet: previousSheet, reading, answers }: Review,
  sheets: readonly Sheet[],
): Pick<Selection, "sheet" | "answers"> | null {
  const { headingRowNumber, mapping } = reading;
  const joinHeadings = ({ rows }: Sheet): string | undefined =>
    rows.find((row) => row.lineNumber === headingRowNumber)?.cells.join("\n");

  const sheet = sheets.find(({ name }) => name === previousSheet.name);
  if (!sheet || headingRowNumber === null || joinHeadings(sheet) !== joinHeadings(previousSheet)) {
    return null;
  }
  return { sheet, answers: { headingRowNumber, mapping, constants: answers.constants } };
}
