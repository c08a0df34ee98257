import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Image } from "react-native";
import type { DocumentPage } from "../../platform/documents/document-page";
import type { PdfViewProps } from "../../platform/documents/pdf-view-props";
import { DocumentPane } from "../documents/document-pane";

export function ZoomablePhoto({ uri, onError }: PdfViewProps): ReactNode {
  const [pages, setPages] = useState<DocumentPage[]>();
  const notifyError = useEffectEvent((error: unknown) => onError?.(error));
  useEffect(() => {
    function showPhoto(width: number, height: number): void {
      setPages([{ imageUri: uri, text: { origin: "ocr", width, height, boxes: [] } }]);
    }
    Image.getSize(uri, showPhoto, (error) => notifyError(error));
  }, [uri]);
  return pages && <DocumentPane pages={pages} region={null} />;
}
