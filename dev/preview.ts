import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";
import sirv from "sirv";

import { chromiumOptions, PHONE_VIEWPORT } from "./chromium";

interface Preview {
  /** A phone-sized page with an empty store of its own. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
}

/** Builds the dev entry for production, serves it on this machine and starts Chromium. */
export async function startPreview(): Promise<Preview> {
  execFileSync("npm", ["run", "-s", "build:preview"], { stdio: ["ignore", "ignore", "inherit"] });
  const server = createServer(sirv("dev/dist", { single: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch({
    ...chromiumOptions,
    args: ["--enable-precise-memory-info"],
  });
  return {
    newPhone: (options) => browser.newPage({ baseURL, viewport: PHONE_VIEWPORT, ...options }),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
