import { expect, makeCase, test } from "./app";

const cases = [
  makeCase({ title: "Otitis", species: "Dog", patientName: "Bramble", dateSeen: "2026-03-02" }),
  makeCase({ title: "Parvo test", species: "Dog", outcome: "+ve", dateSeen: "2026-01-05" }),
  makeCase({ title: "Lame", species: "Dog" }),
  makeCase({ title: "Abscess", species: "Cat", dateSeen: "2026-02-01" }),
];

const openChoice = (page, name) => page.getByRole("button", { name }).click();
const printed = (page) => page.frameLocator("#printed-page").locator("body");

test("the Library's filter is shared as a CSV, without patients' names", async ({ app }) => {
  await app.open("/library", { cases });
  await app.radio("Species", "Dog").click();
  await app.tap("Export log");
  await expect(app.button("Remove Dog")).toBeVisible();
  const { name, text } = await app.download("Share CSV");
  expect(name).toMatch(/^caseburrow-case-log-\d{4}-\d\d-\d\d\.csv$/);
  expect(text.split("\r\n").slice(1, -1)).toEqual([
    `"2026-01-05","Parvo test","Dog","","","'+ve"`,
    `"2026-03-02","Otitis","Dog","","",""`,
    `"","Lame","Dog","","",""`,
  ]);
});

test("the chosen columns are remembered", async ({ app, page }) => {
  await app.open("/case-log", { cases });
  await openChoice(page, /^Columns/);
  for (const name of ["Patient name", "Diagnoses", "Treatment plan", "Outcome"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await app.tap("Done");
  await page.reload();
  const headers = ["Date seen", "Title", "Patient name", "Species"];
  await expect(page.getByRole("columnheader")).toHaveText(headers);
});

test("a date range narrows the PDF, and says what it leaves out", async ({ app, page }) => {
  await app.open("/case-log", { cases });
  await openChoice(page, /^Dates/);
  await app.tap("Seen from, No date");
  await app.field("Seen from").fill("2026-02-01");
  await app.tap("Done");
  await expect(app.text("1 case has no date seen, so it is left out")).toBeVisible();
  await app.tap("Share PDF");
  await expect(printed(page).locator("td.title")).toHaveText(["Abscess", "Otitis"]);
  await expect(printed(page)).toContainText("Supervisor's signature");
});

test("a long log prints on just the pages that it numbers", async ({ app, page, context }) => {
  const many = Array.from({ length: 200 }, (_, n) =>
    makeCase({ treatmentPlan: "IV fluids, MAROPITANT and a bland diet. ".repeat(n ? n % 9 : 120) }),
  );
  await app.open("/case-log", { cases: many });
  await app.tap("Share PDF");
  const paper = await context.newPage();
  await paper.setContent(await page.locator("#printed-page").getAttribute("srcdoc"));
  const pdf = await paper.pdf({ format: "A4", landscape: true });
  const pages = pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
  await expect(paper.locator("footer").last()).toContainText(`Page ${pages} of ${pages}`);
});

test("with no cases there is nothing to share", async ({ app }) => {
  await app.open("/case-log");
  await expect(app.heading("No cases to put in a log")).toBeVisible();
  await expect(app.button("Share PDF")).toBeDisabled();
});

test("one case is shared as a PDF, without the patient's name if asked", async ({ app, page }) => {
  await app.open(`/case/${cases[0].id}`, { cases });
  for (const button of ["More actions", "Share as PDF", "Leave the name out"])
    await app.tap(button);
  await expect(printed(page)).toContainText("Otitis");
  await expect(printed(page)).not.toContainText("Bramble");
});
