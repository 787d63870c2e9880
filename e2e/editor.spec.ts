import { expect, makeCase, test } from "./app";

test("a title, species, two symptoms and a diagnosis take at most 8 taps", async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await app.tap("New case");
  await expect(app.field("Title")).toBeFocused();
  await page.keyboard.type("Pyometra\n");
  await app.field("Species").click();
  await page.keyboard.type("Dog");
  await app.tap(/^Presentation/);
  await app.field("Symptoms").click();
  await page.keyboard.type("Lethargy\nPU/PD\n");
  await app.tap(/^Assessment/);
  await app.field("Diagnoses").click();
  await page.keyboard.type("Closed pyometra");
  await app.tap("Save");

  await expect(app.button("Find similar")).toBeVisible();
  for (const text of ["Pyometra", "Dog", "Lethargy", "PU/PD", "Closed pyometra"]) {
    await expect(app.text(text)).toBeVisible();
  }
  expect(await page.evaluate(() => window.taps)).toBe(7);
});

test("Return moves from field to field, and a closed section sums itself up", async ({
  app,
  page,
}) => {
  await app.open("/editor");
  const typed = {
    Title: "Colic",
    "Patient name": "Bramble",
    Species: "Horse",
    Breed: "Cob",
    Age: "14 y",
    "Weight (kg)": "480,5",
    "Presenting complaint": "Rolling",
    Symptoms: "",
  };
  for (const [label, text] of Object.entries(typed)) {
    await expect(app.field(label)).toBeFocused();
    await page.keyboard.type(`${text}\n`);
  }
  await expect(app.field("History")).toBeFocused();
  await app.tap("Patient");
  await expect(app.text("Bramble · Horse · Cob · 14 y · 480.5 kg")).toBeVisible();
});

test("the user's own words complete, but never a diagnosis", async ({ app }) => {
  const earlier = makeCase({
    species: "Rabbit",
    breed: "Mini lop",
    symptoms: ["Vomiting"],
    diagnostics: [{ id: "1", name: "Ultrasound", result: "" }],
    diagnoses: ["Pancreatitis"],
    differentials: ["Pancreatitis"],
    tags: ["night shift"],
  });
  await app.open("/editor", { cases: [earlier] });
  await app.field("Title").fill("Second");
  for (const section of [
    /^Patient/,
    /^Presentation/,
    /^Diagnostics/,
    /^Assessment/,
    /^Follow-up/,
  ]) {
    await app.tap(section);
  }
  await app.tap("Use Rabbit");
  await app.tap("Add test");
  const completed = [
    ["Breed", "lo", "Mini lop"],
    ["Symptoms", "vom", "Vomiting"],
    ["Test 1 name", "ul", "Ultrasound"],
    ["Tags", "ni", "night shift"],
  ];
  for (const [label, letters, word] of completed) {
    await app.field(label).fill(letters);
    await app.tap(`Use ${word}`);
  }
  await app.field("Diagnoses").fill("pan");
  await app.field("Differentials").fill("panc");
  await expect(app.button(/^Use /)).toHaveCount(0);

  await app.tap("Save");
  await expect(app.button("Find similar")).toBeVisible();
  for (const text of ["Rabbit · Mini lop", "Vomiting", "Ultrasound", "night shift", "pan"]) {
    await expect(app.text(text)).toBeVisible();
  }
});

test("a pasted list becomes chips, and a comma between digits stays", async ({ app }) => {
  await app.open("/editor");
  await app.tap(/^Presentation/);
  await app.field("Symptoms").fill("Cough\nFever, cough");
  await app.field("Symptoms").pressSequentially("low 1,25-dihydroxyvitamin D, pica\n");
  await expect(app.button(/^Remove/)).toHaveText([
    "Cough",
    "Fever",
    "low 1,25-dihydroxyvitamin D",
    "pica",
  ]);
  await app.tap("Remove Fever");
  await expect(app.button(/^Remove/)).toHaveCount(3);
});

test("a failed Save opens the section at fault and goes to its field", async ({ app }) => {
  await app.open("/editor");
  await app.field("Title").fill("Heavy horse");
  await app.tap(/^Patient/);
  await app.field("Weight (kg)").fill("1,200");
  await app.tap(/^Patient/);
  await app.tap(/^Follow-up/);
  await app.field("Outcome").fill("long ".repeat(1001));
  await expect(app.text("Outcome must be at most 5,000 characters")).toBeVisible();
  expect(await app.field("Outcome").inputValue()).toHaveLength(5005);

  await app.tap("Save");
  await expect(app.field("Weight (kg)")).toBeFocused();
  await expect(app.text("Is that 1200 kg or 1.2 kg? Type the one you mean.")).toBeInViewport();
});

test("a double tap on New case or Save acts once", async ({ app }) => {
  await app.open("/", { cases: [makeCase({ title: "Earlier" })] });
  await app.button("New case").dblclick();
  await expect(app.text("Title is required")).toHaveCount(0);
  await app.field("Title").fill("Once");
  await app.button("Save").dblclick();
  await expect(app.heading("Once")).toBeVisible();
  await app.tap("Back");
  await expect.poll(app.rowTitles).toEqual(["Once", "Earlier"]);
});

test("one tap starts another case with the same date and tags", async ({ app, page }) => {
  await app.open("/editor");
  await app.field("Title").fill("First");
  await app.tap(/^Date seen/);
  await page.locator("input[type=date]").fill("2026-03-04");
  await app.tap(/^Follow-up/);
  await app.field("Tags").fill("farm rotation");
  await app.tap("Save");
  await app.tap(/^Log another case/);
  await expect(app.field("Title")).toBeFocused();
  await expect(app.field("Title")).toHaveValue("");
  await expect(app.button("Date seen, 4 Mar 2026")).toBeVisible();
  await expect(app.button("Follow-up farm rotation")).toBeVisible();
});

test("a section's Edit opens the editor at that section", async ({ app }) => {
  const record = makeCase({ outcome: "Went home" });
  await app.open(`/case/${record.id}`, { cases: [record] });
  await app.tap("Edit Follow-up");
  await expect(app.field("Outcome")).toBeInViewport();
  await expect(app.field("Title")).toHaveCount(0);
});

for (const [timezoneId, today] of [
  ["Pacific/Honolulu", "9 Mar 2026"],
  ["Pacific/Kiritimati", "10 Mar 2026"],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("the date seen is the local day, and a stored one never shifts", async ({ app, page }) => {
      await page.clock.setSystemTime("2026-03-10T05:00:00Z");
      const record = makeCase({ dateSeen: "2026-01-01" });
      await app.open(`/case/${record.id}`, { cases: [record] });
      await expect(app.text("Seen 1 Jan 2026")).toBeVisible();
      await page.goto("/editor");
      await expect(app.button(`Date seen, ${today}`)).toBeVisible();
    });
  });
}

test("a date in the future is refused", async ({ app, page }) => {
  await app.open("/editor");
  await app.field("Title").fill("Not yet");
  await app.tap(/^Date seen/);
  await page.locator("input[type=date]").fill("2999-01-01");
  await app.tap("Save");
  await expect(app.text("Date seen can't be in the future")).toBeVisible();
});
