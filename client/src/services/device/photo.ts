import { PHOTO_MAX_BASE64_LENGTH, PHOTO_MAX_PIXELS } from "@lamplight/contracts";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const JPEG_QUALITIES = [0.8, 0.5, 0.2];

async function renderCenterSquare(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  // The size is read from the decoded image, which has its EXIF rotation applied.
  const { width, height } = await context.renderAsync();
  const cropSize = Math.min(width, height);
  const outputSize = Math.min(cropSize, PHOTO_MAX_PIXELS);
  return context
    .crop({
      originX: Math.floor((width - cropSize) / 2),
      originY: Math.floor((height - cropSize) / 2),
      width: cropSize,
      height: cropSize,
    })
    .resize({ width: outputSize, height: outputSize })
    .renderAsync();
}

/** Returns the centre square of the image as a base64 JPEG within the server's limits. */
export async function downscalePhoto(uri: string): Promise<string> {
  const image = await renderCenterSquare(uri);
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length <= PHOTO_MAX_BASE64_LENGTH) return base64;
  }
  throw new Error("The JPEG exceeds PHOTO_MAX_BASE64_LENGTH at every quality.");
}

/** Returns the chosen image's URI, or undefined on cancel. The system picker needs no permission. */
export async function pickPhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
  });
  return assets?.[0]?.uri;
}
