import { saveDownload } from "../../platform/save-download";
import { usePortalRequest } from "../portal-api";

export function useInvoiceDownload(): (id: string) => Promise<void> {
  const sendRequest = usePortalRequest();
  return async (id) => saveDownload(await sendRequest("downloadPortalInvoice", { id }));
}
