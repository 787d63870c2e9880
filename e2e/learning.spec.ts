import { expect, makeCase, test } from "./app";

const pyometra = makeCase({
  title: "Night-time pyometra",
  species: "Dog",
  dateSeen: "2026-03-02",
  symptoms: ["Vomiting", "Lethargy"],
  history: "Owner suspects pyometra.",
  examFindings: "Tacky gums. Cough.",
  diagnostics: [{ id: "1", name: "Ultrasound", result: "Fluid-filled horns" }],
  diagnoses: ["Pyometra"],
  lessonsLearned: "Ask about the last season.",
  tags: ["surgery"],
});
const addisons = makeCase({
  title: "Collapsed poodle",
  species: "Dog",
  dateSeen: "2026-01-20",
  symptoms: ["Emesis", "Collapse"],
  examFindings: "Tacky gums. No cough.",
  diagnostics: [{ id: "1", name: "ultrasound", result: "Small adrenals" }],
  diagnoses: ["Hypoadrenocorticism"],
  lessonsLearned: "Count the heart rate at triage.",
});
const undated = makeCase({ title: "Booster", species: "Cat" });
const cases = [pyometra, addisons, undated];

test.beforeEach(({ page }) => page.clock.setSystemTime("2026-03-10T12:00:00Z"));

test("Compare marks shared findings and lines up tests", async ({ app, page }) => {
  await app.open(`/case/${pyometra.id}`, { cases });
  await app.tap("Find similar");
  await app.tap("Compare with Collapsed poodle");
  await expect(app.text("1 in common")).toBeVisible();
  await expect(page.getByLabel(/, in both cases$/)).toHaveText(["Vomiting", "Emesis"]);
  await expect(page.locator(".bg-highlight:visible")).toHaveText(["Tacky gums", "Tacky gums"]);
  const left = await app.text("Fluid-filled horns").boundingBox();
  expect((await app.text("Small adrenals").boundingBox()).y).toBe(left.y);
});

test("Study hides the answer, then shows the user's own notes", async ({ app, page }) => {
  await app.open("/", { cases });
  await app.tap("Study");
  await expect(app.button("Study 2 cases")).toBeVisible();
  await app.radio("Tags", "surgery").click();
  await app.tap("Study 1 case");

  await expect(app.text("Owner suspects [hidden].")).toBeVisible();
  await expect(page.getByRole("main")).not.toContainText(/pyometra|surgery|horns/i);
  await app.tap("Show results");
  await expect(app.text("Fluid-filled horns")).toBeVisible();
  await app.tap("Show my notes");
  await expect(app.text("Pyometra")).toBeVisible();
  await expect(app.text("Ask about the last season.")).toBeVisible();
  await app.tap("I remembered");
  await expect(app.text("You remembered 1 of 1.")).toBeVisible();
});

test("a forgotten case is due the next day, and studying leaves cases as they were", async ({
  app,
  page,
}) => {
  await app.open("/study", { cases });
  await app.tap("Study 2 cases");
  await app.tap("Show my notes");
  await app.tap("I forgot");
  await app.tap("Skip");
  await expect(app.button(/^Night-time pyometra.*Returns 11 Mar 2026/)).toBeVisible();

  await page.clock.setSystemTime("2026-03-11T12:00:00Z");
  await page.goto("/");
  await expect(app.button("Study 1 due")).toBeVisible();
  await app.tap("Settings");
  const backup = JSON.parse((await app.download(/^Export backup/)).text);
  expect(backup.cases).toEqual([undated, addisons, pyometra]);
  expect(backup.schemaVersion).toBe(1);
});

test("lessons are read as one list, newest first", async ({ app }) => {
  await app.open("/study", { cases });
  await app.tap(/^Lessons learned/);
  await expect(app.button(/2026$/)).toHaveText([/^Ask about/, /^Count the heart rate/]);
  await app.tap(/^Count the heart rate/);
  await expect(app.heading("Collapsed poodle")).toBeVisible();
});

test("Caseload counts a period, speaks its chart and opens each row's cases", async ({
  app,
  page,
}) => {
  await app.open("/", { cases });
  await app.tap("Caseload");
  await app.radio("Period", "3 months").click();
  await expect(page.getByRole("img")).toHaveAccessibleName(
    "January 2026: 1, February 2026: 0, March 2026: 1",
  );
  await expect(app.text("1 case has no date seen, and counts only under All time.")).toBeVisible();
  await expect(app.button("Cat, 1 case")).toHaveCount(0);
  await app.radio("Period", "All time").click();

  const rows = {
    "Cat, 1 case": "Booster",
    "Pyometra, 1 case": pyometra.title,
    "surgery, 1 case": pyometra.title,
  };
  for (const [row, title] of Object.entries(rows)) {
    await app.tap(row);
    await expect.poll(app.rowTitles).toEqual([title]);
    await app.tap("Back");
  }
});

test("with no cases, each learning screen says what it needs", async ({ app, page }) => {
  await app.open("/caseload");
  await expect(app.heading("No cases in this period")).toBeVisible();
  await page.goto("/study/round");
  await expect(app.heading("Nothing to study yet")).toBeVisible();
  await page.goto("/study/lessons");
  await expect(app.heading("No lessons yet")).toBeVisible();
});
