import type { Download } from "@iom/core/contract/files";

export async function saveDownload({ name, contentType, bytes }: Download): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}
