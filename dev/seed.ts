import type { Page } from "@playwright/test";

const ENTRIES_AT_A_TIME = 2000;

/** Fills the preview's store before it is opened, for tests, screenshots and the benchmark. */
export async function seedBrowser(page: Page, entries: [string, string][]): Promise<void> {
  await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto("/blank");
  await page.unroute("**/blank");
  for (let start = 0; start < entries.length; start += ENTRIES_AT_A_TIME) {
    await page.evaluate(
      (json) =>
        new Promise((resolve) => {
          const opening = indexedDB.open("caseburrow");
          opening.onupgradeneeded = () => opening.result.createObjectStore("entries");
          opening.onsuccess = () => {
            const writing = opening.result.transaction("entries", "readwrite");
            for (const [key, text] of JSON.parse(json))
              writing.objectStore("entries").put(text, key);
            writing.oncomplete = () => resolve(null);
          };
        }),
      JSON.stringify(entries.slice(start, start + ENTRIES_AT_A_TIME)),
    );
  }
}
