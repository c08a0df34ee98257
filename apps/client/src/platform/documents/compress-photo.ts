import { File } from "expo-file-system";
import { reducePhoto, WHOLE_IMAGE } from "./reduce-photo";

/** The bytes of an upright JPEG of limited size. */
export async function compressPhoto(
  uri: string,
  maxLength?: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const photo = await reducePhoto(uri, WHOLE_IMAGE, maxLength);
  return new File(photo.uri).bytes();
}
