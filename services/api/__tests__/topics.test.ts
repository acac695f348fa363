import { readFileSync } from "node:fs";
import path from "node:path";

import { TOPICS } from "@/services/api/baseApi";

test("the cache tags equal the server's notification topics", () => {
  const source = readFileSync(path.join(__dirname, "../../../server/common/notifications.py"), "utf8");

  expect(TOPICS).toEqual(source.match(/(?<=^ {4}[A-Z_]+ = ")\w+/gm));
});
