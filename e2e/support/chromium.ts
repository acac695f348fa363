import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell is preferred because it renders no browser UI for each context.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}
