// npm run screenshots: redraws the pictures in docs/screenshots from the sample cases.
import { mkdirSync } from "node:fs";

import { startPreview } from "./preview";
import { entriesFor } from "./samples/storeEntries";
import { writtenCases } from "./samples/written";
import { seedBrowser } from "./seed";

const FOLDER = "docs/screenshots";

const cases = writtenCases(new Date());
const idOf = (title: string): string | undefined =>
  cases.find((record) => record.title === title)?.id;
const [pyometra, addisons] = [idOf("Closed-cervix pyometra"), idOf("Addisonian crisis")];

interface Shot {
  path: string;
  type?: [field: string, text: string];
  dark?: boolean;
}

const SHOTS: Record<string, Shot> = {
  home: { path: "/" },
  search: { path: "/search", type: ["Search cases", "vomiting lethargy"] },
  editor: { path: `/editor?id=${pyometra}&section=presentation`, type: ["Symptoms", "co"] },
  case: { path: `/case/${pyometra}` },
  compare: { path: `/compare?left=${pyometra}&right=${addisons}`, dark: true },
  study: { path: "/study/round?species=horse", dark: true },
  caseload: { path: "/caseload", dark: true },
  library: { path: "/library", dark: true },
};

async function main(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const preview = await startPreview();
  try {
    for (const [name, { path, type, dark }] of Object.entries(SHOTS)) {
      const colorScheme = dark ? "dark" : "light";
      const page = await preview.newPhone({ colorScheme, deviceScaleFactor: 2 });
      await seedBrowser(page, entriesFor(cases));
      await page.goto(path);
      await page.getByRole("main").last().waitFor();
      if (type) await page.getByLabel(type[0], { exact: true }).fill(type[1]);
      await page.waitForTimeout(1000);
      await page.screenshot({ path: `${FOLDER}/${name}.png` });
    }
  } finally {
    await preview.close();
  }
}

void main();
