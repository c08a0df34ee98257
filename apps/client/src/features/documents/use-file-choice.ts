import { useIsFocused } from "@react-navigation/native";
import { useDroppedFiles } from "../../platform/documents/use-dropped-files";
import type { LocalFile } from "../../platform/local-file";
import { pickFiles } from "../../platform/pick-files";
import { runAction } from "../../ui/action";

/** Devices disagree on the content type of CSV, and most bank formats have none. */
const ANY_CONTENT_TYPE = "*/*";

/** One data file, picked or dropped on the screen. */
export function useFileChoice(
  onFile: (file: LocalFile) => Promise<void>,
  isBusy: boolean,
): { isDragging: boolean; chooseFile: () => Promise<void> } {
  async function takeFirstFile([file]: LocalFile[]): Promise<void> {
    if (file) await onFile(file);
  }

  async function chooseFile(): Promise<void> {
    await takeFirstFile(await pickFiles({ contentTypes: [ANY_CONTENT_TYPE] }));
  }

  const { isDragging } = useDroppedFiles({
    enabled: useIsFocused() && !isBusy,
    onFiles: (files) => void runAction(() => takeFirstFile(files)),
  });
  return { isDragging, chooseFile };
}
