import { drawReducedImage, encodeJpeg } from "./canvas.web";

/** The bytes of an upright JPEG of limited size. */
export async function compressPhoto(
  uri: string,
  maxLength?: number,
): Promise<Uint8Array<ArrayBuffer>> {
  return encodeJpeg(await drawReducedImage(uri, maxLength));
}
