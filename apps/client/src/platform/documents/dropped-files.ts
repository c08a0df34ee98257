import type { LocalFile } from "../local-file";

export interface DroppedFilesOptions {
  enabled: boolean;
  onFiles: (files: LocalFile[]) => void;
}
