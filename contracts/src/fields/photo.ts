import { z } from "zod";

export const PHOTO_MAX_PIXELS = 600;
export const PHOTO_MAX_BYTES = 150_000;
export const PHOTO_MAX_BASE64_LENGTH = (PHOTO_MAX_BYTES / 3) * 4;

/** A JPEG file as base64. The server checks the format and the dimensions. */
export const photoSchema = z
  .string("Add a photo.")
  .min(1, "Add a photo.")
  .max(PHOTO_MAX_BASE64_LENGTH, {
    error: `The photo is larger than ${PHOTO_MAX_BYTES / 1000} kB.`,
    abort: true,
  })
  .check(z.base64("The photo must be a JPEG picture."));
