import jpeg from "jpeg-js";

/** A plain grey JPEG, as base64. */
export function createJpeg({ width = 60, height = 60, exif = "" } = {}): string {
  const data = Buffer.alloc(width * height * 4, 128);
  const exifBuffer = exif ? Buffer.from(exif) : undefined;
  return jpeg.encode({ width, height, data, exifBuffer }).data.toString("base64");
}
