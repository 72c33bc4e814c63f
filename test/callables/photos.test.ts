import { describe, expect, it } from "vitest";
import { createUniqueCode } from "../support/fixtures";
import { createJpeg } from "../support/photo";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const staff = await backend.createUser({ role: "staff" });

async function createStudentWithPhoto(photo = createJpeg()) {
  const student = await backend.createUser({ role: "student" });
  const { photoVersion } = await staff.call("setMemberPhoto", { card: student.cardNumber, photo });
  return { student, photoVersion };
}

describe("a member's photo", () => {
  it("is announced on the card by its version", async () => {
    const { student, photoVersion } = await createStudentWithPhoto();
    expect(await student.call("getMember", {})).toMatchObject({ photoVersion });
  });

  it("follows a replaced card", async () => {
    const { student, photoVersion } = await createStudentWithPhoto();
    const cardNumber = createUniqueCode("N");
    await backend.fixtures.updateMember(student, { cardNumber });
    expect(await staff.call("getMember", { card: cardNumber })).toMatchObject({ photoVersion });
  });

  it("is stored without its EXIF data", async () => {
    const upload = createJpeg({ exif: "GPS 12.97N" });
    const { student } = await createStudentWithPhoto(upload);
    const { photo } = await student.call("getMemberPhoto", { memberId: student.memberId });

    expect(atob(upload)).toContain("GPS 12.97N");
    expect(photo && atob(photo.jpeg)).not.toContain("GPS 12.97N");
  });

  it.each([
    ["a file that is no JPEG", btoa("GIF89a"), /JPEG/],
    ["text that is not base64", "not base64!", /JPEG/],
    ["a picture wider than 600 px", createJpeg({ width: 601 }), /600 pixels/],
    ["a file over 150 kB", Buffer.alloc(150_003).toString("base64"), /150 kB/],
  ])("cannot be %s", async (_description, photo, expectedMessage) => {
    const refusal = await staff.getRefusal("setMemberPhoto", { card: staff.cardNumber, photo });
    expect(refusal).toEqual({
      code: "INVALID_INPUT",
      field: "photo",
      message: expect.stringMatching(expectedMessage),
    });
  });
});
