import type { RectifiedPage } from "@iom/reader/ocr/rectify-page";
import { FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";

const JPEG_QUALITY_PERCENT = 80;

/**
 * Redraws a photo in the geometry of its text, as a data URL. Skia does it because
 * expo-image-manipulator cannot correct perspective.
 */
export async function drawUprightPhoto(
  uri: string,
  { text, imageToPage }: RectifiedPage,
): Promise<string> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  const surface = Skia.Surface.Make(text.width, text.height);
  if (!image || !surface) throw new Error(`Cannot draw ${uri} at ${text.width} × ${text.height}`);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("white"));
  canvas.concat([...imageToPage]);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
  for (const resource of [snapshot, surface, image]) resource.dispose();
  return `data:image/jpeg;base64,${base64}`;
}
