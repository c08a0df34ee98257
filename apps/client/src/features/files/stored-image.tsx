import { fileEndpoints } from "@iom/core/contract/files";
import { buildUrl } from "@iom/core/contract/transport";
import type { ImageSource } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { useUnsentFile } from "../../data/unsent-files";
import { getConnection, SESSION_TRANSPORT } from "../../platform/connection";
import { Picture, type PictureProps } from "../../ui/picture";

function getImageSource(key: string): ImageSource {
  const { baseUrl, headers } = getConnection();
  const uri = baseUrl + buildUrl(fileEndpoints.downloadFile.path, { key });
  return SESSION_TRANSPORT === "token" ? { uri, headers } : { uri };
}

interface StoredImageProps extends Omit<PictureProps, "source"> {
  /** Null shows a placeholder. */
  fileKey: string | null;
}

/** An uploaded image, fetched with the member's session, or one that waits in the outbox. */
export function StoredImage({ fileKey, ...props }: StoredImageProps): ReactNode {
  const source = useMemo(() => (fileKey === null ? null : getImageSource(fileKey)), [fileKey]);
  const unsentFile = useUnsentFile(fileKey);
  return <Picture source={unsentFile ? { uri: unsentFile.uri } : source} {...props} />;
}
