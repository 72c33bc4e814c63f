import { PHOTO_MAX_PIXELS } from "@lamplight/contracts";
import jpeg from "jpeg-js";
import { describe, expect, it } from "vitest";
import { sanitizePhoto } from "./photo";

const START_OF_IMAGE = "ffd8";
const END_OF_IMAGE = "ffd9";
/** Declares 600 x 600 pixels in three components. The decoder allocates them for each header. */
const FRAME_HEADER = "ffc00011080258025803011100021101031101";

function getPeakMemoryMegabytes(): number {
  return process.resourceUsage().maxRSS / 1024;
}

describe("sanitizePhoto", () => {
  it("accepts a picture of the largest size", () => {
    const size = { width: PHOTO_MAX_PIXELS, height: PHOTO_MAX_PIXELS };
    const picture = jpeg.encode({ ...size, data: Buffer.alloc(PHOTO_MAX_PIXELS ** 2 * 4) });
    expect(jpeg.decode(sanitizePhoto(picture.data.toString("base64")))).toMatchObject(size);
  });

  it("refuses a small file of repeated frame headers within an instance's memory", () => {
    const file = Buffer.from(START_OF_IMAGE + FRAME_HEADER.repeat(60) + END_OF_IMAGE, "hex");
    const initialPeak = getPeakMemoryMegabytes();
    expect(() => sanitizePhoto(file.toString("base64"))).toThrow("must be a JPEG picture");
    expect(getPeakMemoryMegabytes() - initialPeak).toBeLessThan(128);
  });
});
