import { AxiosError, AxiosHeaders } from "axios";

import { createCrashReport } from "@/services/crashReports";

const TOKEN = "9944b09199c62bcf9418ad846dd0e4bbdfc6ee4b";

function serializeReport(error: unknown): string {
  const report = createCrashReport(error);
  return JSON.stringify({ ...report, message: report.message, stack: report.stack });
}

test("keeps the name, message and stack of an ordinary error", () => {
  const error = new TypeError("Cannot read property 'inAt' of undefined");

  expect(createCrashReport(error)).toMatchObject({ name: "TypeError", message: error.message, stack: error.stack });
});

test("omits the token and the code of a failed request", () => {
  const request = { headers: new AxiosHeaders({ Authorization: `Token ${TOKEN}` }), data: { code: "482913" } };

  const report = serializeReport(new AxiosError("Network Error", AxiosError.ERR_NETWORK, request));

  expect(report).not.toContain(TOKEN);
  expect(report).not.toContain("482913");
});

test("reports a refusal by its code alone", () => {
  const refusal = { status: 400, code: "invalid_input", detail: '"482913" is not a valid choice.', fields: {} };

  expect(createCrashReport(refusal).message).toBe("invalid_input");
});

test.each([
  ["a token", TOKEN],
  ["a photo", "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8U"],
  ["a face template", Array.from({ length: 128 }, (_, index) => Math.sin(index) / 8).join(",")],
])("redacts %s that an error quotes", (_, secret) => {
  const error = new Error(`Could not read ${secret}`);

  expect(createCrashReport(error).message).toBe("Could not read [redacted]");
  expect(serializeReport(error)).not.toContain(secret);
});
