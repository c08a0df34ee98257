import { useEffect, useEffectEvent, useState } from "react";
import type { LocalFile } from "../local-file";
import type { DroppedFilesOptions } from "./dropped-files";
import { createTemporaryFile } from "./temporary-file.web";
import { createTextFile } from "./text-file";

/** Receives files dropped on the window, and files or spreadsheet rows pasted outside a field. */
export function useDroppedFiles({ enabled, onFiles }: DroppedFilesOptions): {
  isDragging: boolean;
} {
  // The pointer enters an element before it leaves the previous one, so entries are counted.
  const [dragDepth, setDragDepth] = useState(0);

  const acceptFiles = useEffectEvent((event: Event, files: LocalFile[]) => {
    if (files.length === 0) return;
    event.preventDefault();
    onFiles(files);
  });

  useEffect(() => {
    if (!enabled) return undefined;

    function handleDrag(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes("Files")) return;
      // Without this, the browser opens the dropped file in place of the app.
      event.preventDefault();
      if (event.type === "dragenter") setDragDepth((depth) => depth + 1);
      if (event.type === "dragleave") setDragDepth((depth) => Math.max(depth - 1, 0));
    }

    function handleDrop(event: DragEvent): void {
      setDragDepth(0);
      acceptFiles(event, listFiles(event.dataTransfer));
    }

    function handlePaste(event: ClipboardEvent): void {
      const isInField = event.target instanceof Element && event.target.matches(":read-write");
      if (!isInField) acceptFiles(event, listPastedFiles(event.clipboardData));
    }

    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener("dragenter", handleDrag, options);
    window.addEventListener("dragover", handleDrag, options);
    window.addEventListener("dragleave", handleDrag, options);
    window.addEventListener("drop", handleDrop, options);
    window.addEventListener("paste", handlePaste, options);
    return () => {
      subscription.abort();
      setDragDepth(0);
    };
  }, [enabled]);

  return { isDragging: dragDepth > 0 };
}

/** Excel also copies a picture of the cells, so tab-separated text takes precedence over files. */
function listPastedFiles(clipboard: DataTransfer | null): LocalFile[] {
  const text = clipboard?.getData("text/plain") ?? "";
  return text.includes("\t") ? [createTextFile(text)] : listFiles(clipboard);
}

function listFiles(transfer: DataTransfer | null): LocalFile[] {
  return Array.from(transfer?.files ?? [], (file) =>
    createTemporaryFile(file.name, file.type || "application/octet-stream", file),
  );
}
