import { LIMITS } from "@iom/core/limits";
import type { StatementAnswers, TablePreview } from "@iom/reader/statements/questions";
import type { StatementReading } from "@iom/reader/statements/read-statement";
import { useEffect, useState } from "react";
import { readStatementOnDevice } from "../../platform/documents/read-statement";
import { readFileBytes } from "../../platform/file-bytes";
import type { LocalFile } from "../../platform/local-file";

export interface StatementFile {
  file: LocalFile;
  answers: StatementAnswers;
  reading: StatementReading;
}

interface StatementFileState {
  current: StatementFile | null;
  isReading: boolean;
  readFile: (file: LocalFile, answers?: StatementAnswers) => Promise<void>;
  cancelReading: () => void;
  /** Lets the user correct columns that were recognised. */
  askColumns: (table: TablePreview) => void;
}

export function useStatementFile(): StatementFileState {
  const [current, setCurrent] = useState<StatementFile | null>(null);
  const [controller, setController] = useState<AbortController | null>(null);
  useEffect(() => () => controller?.abort(), [controller]);

  async function readFile(file: LocalFile, answers: StatementAnswers = {}): Promise<void> {
    if (file.size > LIMITS.fileBytes) {
      setCurrent({ file, answers, reading: { failure: { reason: "too_large" } } });
      return;
    }
    const newController = new AbortController();
    const { signal } = newController;
    setController(newController);
    try {
      const reading = await readStatementOnDevice(await readFileBytes(file), answers, signal);
      setCurrent({ file, answers, reading });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setController(null);
    }
  }

  function askColumns(table: TablePreview): void {
    setCurrent(current && { ...current, reading: { question: { kind: "columns", table } } });
  }

  return {
    current,
    askColumns,
    isReading: controller !== null,
    readFile,
    cancelReading: () => controller?.abort(),
  };
}
