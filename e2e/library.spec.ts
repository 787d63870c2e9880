import { generateCases } from "../dev/samples/generate";
import { expect, makeCase, test } from "./app";

const cases = [
  makeCase({
    title: "Case 10",
    species: "Canine",
    tags: ["ER"],
    dateSeen: "2025-03-01",
    updatedAt: "2026-06-01T00:00:00.000Z",
  }),
  makeCase({
    title: "abscess",
    species: "Cat",
    status: "closed",
    tags: ["emergency", "ER"],
    diagnoses: ["Bite wound"],
    dateSeen: "2025-06-01",
  }),
  makeCase({ title: "Case 9", species: "Dog", status: "follow_up", diagnoses: ["bite wound"] }),
];

test("the Library sorts three ways and remembers the choice", async ({ app, page }) => {
  await app.open("/library", { cases });
  await expect.poll(app.rowTitles).toEqual(["Case 10", "Case 9", "abscess"]);
  await app.tap(/change sort order/);
  await app.radio("Sort by", "Date created").click();
  await expect.poll(app.rowTitles).toEqual(["Case 9", "abscess", "Case 10"]);
  await app.tap(/change sort order/);
  await app.radio("Sort by", "Title A–Z").click();
  await expect.poll(app.rowTitles).toEqual(["abscess", "Case 9", "Case 10"]);
  await page.reload();
  await expect.poll(app.rowTitles).toEqual(["abscess", "Case 9", "Case 10"]);
});

test("a count on Home opens its cases, and filters that match nothing can be cleared", async ({
  app,
}) => {
  await app.open("/", { cases });
  await app.tap("1 Closed");
  await expect.poll(app.rowTitles).toEqual(["abscess"]);
  await app.radio("Species", "Dog").click();
  await expect(app.heading("No cases match these filters")).toBeVisible();
  await app.tap("Clear");
  await expect(app.text("3 cases")).toBeVisible();
});

test("a diagnosis or a tag opens the cases that share it", async ({ app }) => {
  await app.open(`/case/${cases[1].id}`, { cases });
  await app.tap(/^Bite wound/);
  await expect.poll(app.rowTitles).toEqual(["Case 9", "abscess"]);
  await app.tap("Back");
  await app.tap(/^ER/);
  await expect.poll(app.rowTitles).toEqual(["Case 10", "abscess"]);
  await app.tap("Remove Tag: ER");
  await expect(app.text("3 cases")).toBeVisible();
});

test("the Library narrows by tag and by date seen", async ({ app, page }) => {
  await app.open("/library", { cases });
  await app.tap("Filter by tag or date");
  await app.radio("Tags", "ER").click();
  await app.tap(/^Seen from/);
  await page.locator("input[type=date]").fill("2025-06-01");
  await app.tap("Show 1 case");
  await expect.poll(app.rowTitles).toEqual(["abscess"]);
  await expect(app.button("Remove From 1 Jun 2025")).toBeVisible();
});

test("a change of status shows in the list behind", async ({ app }) => {
  await app.open("/library", { cases });
  await app.tap(/^abscess/);
  await app.tap("Change status");
  await app.radio("Change status", "Follow-up").click();
  await app.tap("Back");
  await expect(app.button("abscess, Cat, Follow-up, just now")).toBeVisible();
  await expect.poll(app.rowTitles).toEqual(["abscess", "Case 10", "Case 9"]);
});

test("Delete asks, returns to the list and offers Undo", async ({ app }) => {
  await app.open("/library", { cases });
  await app.tap(/^abscess/);
  await app.tap("More actions");
  await app.tap("Delete");
  await expect(app.dialog("Delete this case?")).toContainText("30 days");
  await app.tap("Delete");
  await expect(app.text("2 cases")).toBeVisible();
  await app.tap("Undo");
  await expect(app.text("3 cases")).toBeVisible();
});

test("Canine merges into Dog, and Undo parts them again", async ({ app }) => {
  await app.open("/settings", { cases });
  await app.tap(/^Species and tags/);
  await app.tap("Rename Canine, 1 case");
  await app.field("New name").fill("dog");
  await app.tap("Merge");
  await expect(app.button("Rename Dog, 2 cases")).toBeVisible();
  await expect(app.button(/Canine/)).toHaveCount(0);
  await app.tap("Undo");
  await expect(app.button("Rename Canine, 1 case")).toBeVisible();
});

test("a tag is renamed in every case, within the limits of a tag", async ({ app }) => {
  await app.open("/rename", { cases });
  await app.radio("List", "Tags").click();
  await app.tap("Rename ER, 2 cases");
  await app.field("New name").fill("x".repeat(81));
  await app.tap("Rename");
  await expect(app.text("Tags must each be 1 to 80 characters")).toBeVisible();
  await app.field("New name").fill("emergency");
  await app.tap("Merge");
  await expect(app.button(/^Rename /)).toHaveText(["emergency2 cases"]);
});

test("a link to a missing case or page ends on a proper screen", async ({ app, page }) => {
  await app.open("/", { cases });
  for (const path of [
    "/case/gone",
    "/case/ids",
    "/editor?id=gone",
    "/search?similarTo=gone",
    "/compare?left=a",
  ]) {
    await page.goto(path);
    await expect(app.heading("This case isn't here")).toBeVisible();
  }
  await page.goto("/library?status=lost&from=never");
  await expect(app.text("3 cases")).toBeVisible();
  await page.goto("/nowhere");
  await app.tap("Go to Home");
  await expect(app.text("3 cases on this device")).toBeVisible();
});

test("a question goes away with the screen that asked it", async ({ app, page }) => {
  await app.open("/library", { cases });
  await app.tap(/^abscess/);
  await app.tap("More actions");
  await app.tap("Delete");
  await expect(app.dialog("Delete this case?")).toBeVisible();
  await page.goBack();
  await expect(app.dialog("Delete this case?")).toHaveCount(0);
  await expect(app.text("3 cases")).toBeVisible();
});

test("deleting a case from Compare returns to the results", async ({ app }) => {
  await app.open(`/search?similarTo=${cases[1].id}`, { cases });
  await app.tap("Compare with Case 9");
  await app.tap("Case 9 Dog");
  await app.tap("More actions");
  await app.tap("Delete");
  await app.button("Delete", app.dialog("Delete this case?")).click();
  await expect(app.heading("No matching cases")).toBeVisible();
});

test("a long Library keeps its place behind a case, and draws few rows", async ({ app, page }) => {
  await app.open("/library", { cases: generateCases(500) });
  await app.text("500 cases").hover();
  await page.mouse.wheel(0, 5000);
  const rowUnderThumb = () =>
    page.evaluate(() => document.elementFromPoint(200, 420).closest("main button")?.ariaLabel);
  await expect(app.text("500 cases")).not.toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, 15);
    await page.waitForTimeout(500);
    expect(await rowUnderThumb()).toBeTruthy();
  }).toPass();
  const opened = await rowUnderThumb();
  await page.mouse.click(200, 420);
  await app.button("Find similar").hover();
  expect(await page.locator('[aria-label$=" ago"]').count()).toBeLessThan(50);
  await app.tap("Back");
  await expect.poll(rowUnderThumb).toBe(opened);
});
