import { toSafeFileName } from "@/services/native/sharing";

test.each([
  ["T&M 12.pdf", "T&M 12.pdf"],
  ["Peña [Phase 2/3] 2020-10-08.jpg", "Peña -Phase 2-3- 2020-10-08.jpg"],
  [`${"ñ".repeat(200)}.jpg`, `${"ñ".repeat(80)}.jpg`],
])("the file name %s is made safe for a file URI", (fileName, expectedName) => {
  expect(toSafeFileName(fileName)).toBe(expectedName);
});
