import { File } from "expo-file-system";
import { reducePhoto } from "./reduce-photo";

/** The bytes of an upright JPEG of limited size. */
export async function compressPhoto(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const photo = await reducePhoto(uri);
  return new File(photo.uri).bytes();
}
