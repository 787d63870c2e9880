import { readFile } from "node:fs/promises";

import { test as base, expect } from "@playwright/test";

import { entriesFor } from "../dev/samples/storeEntries";
import { seedBrowser } from "../dev/seed";

export { makeCase } from "../test/support/cases";
export { expect };

export const backupOf = (cases) =>
  JSON.stringify({
    format: "case-notebook-backup",
    schemaVersion: 1,
    exportedAt: "2026-06-01T00:00:00.000Z",
    cases,
    synonymGroups: [],
  });

/** The app as a user meets it. Screens further down the stack stay in the page, but hidden. */
function drive(page) {
  const byRole =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true });
  const app = {
    button: byRole("button"),
    field: byRole("textbox"),
    heading: byRole("heading"),
    dialog: byRole("dialog"),
    radio: (group, name) => byRole("radio")(name, byRole("radiogroup")(group)),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    /** The rows of a case list, each of which reads its title, species and status. */
    rows: () => page.getByRole("button", { name: /, (Open|Follow-up|Closed), / }),
    /** Top to bottom. A list recycles its rows, so the page's own order means nothing. */
    rowTitles: () =>
      app
        .rows()
        .evaluateAll((rows) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((row) => row.ariaLabel.split(", ")[0]),
        ),
    searchBox: () => page.getByRole("searchbox"),
    /** Taps in the open dialog, if there is one. */
    tap: (name) => app.button(name).last().click(),

    /** `prepare` gets the notebook before launch; `entries` are written to the store as they are. */
    async open(path = "/", { cases = [], prepare = undefined, entries = [] } = {}) {
      await seedBrowser(page, [...entriesFor(cases, prepare), ...entries]);
      await page.goto(path);
    },

    async pickFile(button, name, contents) {
      const choosing = page.waitForEvent("filechooser");
      await app.tap(button);
      const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(contents) };
      await (await choosing).setFiles(file);
    },

    async download(button) {
      const downloading = page.waitForEvent("download");
      await app.tap(button);
      const file = await downloading;
      return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
    },
  };
  return app;
}

/** Any request off the test's own server, and any uncaught error, fails the test. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, run) => {
    const faults = [];
    const elsewhere = (url) => url.host !== new URL(baseURL).host;
    await context.route(elsewhere, (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(/./, (socket) => {
      if (elsewhere(new URL(socket.url()))) faults.push(`Socket to ${socket.url()}`);
    });
    page.on("pageerror", (error) => faults.push(error.message));
    await run(drive(page));
    expect(faults).toEqual([]);
  },
});
