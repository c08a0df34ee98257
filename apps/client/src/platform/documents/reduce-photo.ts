import type { Size } from "@iom/reader/ocr/geometry";
import { limitImageSize } from "@iom/reader/ocr/image";
import type { Rectangle } from "@iom/reader/positioned-text";
import { DocumentError } from "@iom/reader/sources/document-error";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

export interface Photo extends Size {
  uri: string;
}

const JPEG_QUALITY = 0.8;
export const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };

/**
 * Saves `area` of an image, given in fractions of its size, as a JPEG of limited size whose pixels
 * are upright whatever the original's EXIF orientation.
 */
export async function reducePhoto(
  uri: string,
  area: Rectangle = WHOLE_IMAGE,
  maxLength?: number,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const { width, height } = await context.renderAsync().catch((cause: unknown) => {
      throw new DocumentError("unreadable", "The image cannot be decoded", { cause });
    });
    const crop = {
      originX: Math.floor(area.x * width),
      originY: Math.floor(area.y * height),
      width: Math.floor(area.width * width),
      height: Math.floor(area.height * height),
    };
    const image = await context.crop(crop).resize(limitImageSize(crop, maxLength)).renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    context.release();
  }
}
