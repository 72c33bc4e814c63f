import { PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from "@lamplight/contracts";
import jpeg from "jpeg-js";
import { Refusal } from "../refusal";

const JPEG_QUALITIES = [80, 50, 20];
// These bound the decoder's work on a small file whose headers claim a huge picture, or many.
const MAX_DECODED_MEGAPIXELS = 1;
const MAX_DECODER_MEGABYTES = 16;

function createPhotoRefusal(): Refusal {
  const message = `The photo must be a JPEG picture of at most ${PHOTO_MAX_PIXELS} pixels a side.`;
  return new Refusal("INVALID_INPUT", message, { field: "photo" });
}

function decodePhoto(base64: string) {
  try {
    return jpeg.decode(Buffer.from(base64, "base64"), {
      maxResolutionInMP: MAX_DECODED_MEGAPIXELS,
      maxMemoryUsageInMB: MAX_DECODER_MEGABYTES,
    });
  } catch {
    throw createPhotoRefusal();
  }
}

/** Encodes the pixels again, which drops EXIF data and anything else in the file. */
export function sanitizePhoto(base64: string): Buffer {
  const { width, height, data } = decodePhoto(base64);
  if (width * height === 0 || Math.max(width, height) > PHOTO_MAX_PIXELS)
    throw createPhotoRefusal();

  for (const quality of JPEG_QUALITIES) {
    const encoded = jpeg.encode({ width, height, data }, quality).data;
    if (encoded.length <= PHOTO_MAX_BYTES) return encoded;
  }
  throw createPhotoRefusal();
}
