import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find((path) => existsSync(path));

/** How the tests, the benchmark and the screenshots start the Chromium that is installed. */
export const chromiumOptions: LaunchOptions = { executablePath: process.env.CHROMIUM ?? onPath };

export const PHONE_VIEWPORT = { width: 390, height: 844 };
