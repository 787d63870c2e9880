import { generateCases } from "../dev/samples/generate";
import { expect, makeCase, test } from "./app";

const cases = [
  makeCase({ title: "Scavenger", species: "Dog", history: "🐕 Café owner's dog, V+ since lunch" }),
  makeCase({ title: "Hairball", species: "Cat", symptoms: ["Vomiting"], status: "closed" }),
  makeCase({ title: "Booster", species: "Dog", history: "No vomiting, diarrhoea or cough" }),
];

test("real mentions rank above a denial, and the screen says what else matched", async ({
  app,
}) => {
  await app.open("/search", { cases });
  await app.searchBox().fill("vomiting");
  await expect.poll(app.rowTitles).toEqual(["Hairball", "Scavenger", "Booster"]);
  await expect(app.text("Also matched: V+")).toBeVisible();
  await expect(app.text("V+")).toHaveClass(/bg-highlight/);
  await expect(app.button(/^Hairball/)).toContainText("Text match 100");
  await expect(app.button(/^Booster/)).toContainText("denied or hypotheticalNo vomiting");
});

test("the chips filter results, and no result gets a hint", async ({ app }) => {
  await app.open("/search", { cases });
  await app.searchBox().fill("zebra");
  await expect(app.heading("No matching cases")).toBeVisible();
  await expect(app.text("Try fewer words.")).toBeVisible();
  await app.searchBox().fill("vomiting");
  await app.radio("Species", "Dog").click();
  await expect.poll(app.rowTitles).toEqual(["Scavenger", "Booster"]);
  await app.radio("Status", "Closed").click();
  await expect(app.heading("No matching cases")).toBeVisible();
});

test("a search is remembered on submit or on opening a result, not while typing", async ({
  app,
  page,
}) => {
  await app.open("/search", { cases });
  await app.searchBox().fill("booster");
  await expect(app.rows()).toHaveCount(1);
  await app.searchBox().fill("cough");
  await page.keyboard.press("Enter");
  await app.searchBox().fill("hairball");
  await app.tap(/^Hairball/);
  await app.tap("Back");
  await app.tap("Clear search");
  await expect(app.button(/^(hairball|cough|booster)$/)).toHaveText(["hairball", "cough"]);
  await app.tap("hairball");
  await expect.poll(app.rowTitles).toEqual(["Hairball"]);
});

test("results follow an edit made from them", async ({ app }) => {
  await app.open("/search", { cases });
  await app.searchBox().fill("hairball");
  await app.tap(/^Hairball/);
  await app.tap("Edit");
  await app.field("Title").fill("Grass blade");
  await app.tap("Save");
  await app.tap("Back");
  await expect(app.heading("No matching cases")).toBeVisible();
  await app.searchBox().fill("grass");
  await expect.poll(app.rowTitles).toEqual(["Grass blade"]);
});

test("a search typed during indexing shows progress, never a false No matching cases", async ({
  app,
  page,
}) => {
  const oldest = makeCase({ title: "Quokka", updatedAt: "2001-01-01T00:00:00.000Z" });
  await page.addInitScript(() => {
    window.seen = new Set();
    new MutationObserver(() => {
      const [said] = document.body?.textContent.match(/Reading your cases|No matching cases/) ?? [];
      if (said) window.seen.add(said);
      // Asks the moment it can, which no tap from outside the page is sure to do.
      [...document.querySelectorAll("button")].find((b) => b.textContent === "quokka")?.click();
    }).observe(document, { childList: true, subtree: true });
  });
  const prepare = (notebook) => notebook.rememberSearch("quokka");
  await app.open("/search", { cases: [...generateCases(2000), oldest], prepare });
  await expect(app.button(/^Quokka/)).toBeVisible();
  expect(await page.evaluate(() => [...window.seen])).toEqual(["Reading your cases"]);
});

test("scrolling reaches the last of many results", async ({ app, page }) => {
  const many = Array.from({ length: 50 }, (_, index) => makeCase({ title: `Otitis ${index}` }));
  await app.open("/search", { cases: many });
  await app.searchBox().fill("otitis");
  await app.text("50 cases").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button(/^Otitis 0,/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("a group of the user's own is used by search until it is deleted", async ({ app, page }) => {
  await app.open("/synonyms", { cases });
  await app.tap("Add group");
  await app.field("Terms").fill("bin raider");
  await app.tap("Save");
  await expect(app.text("A group needs 2 to 20 different terms")).toBeVisible();
  await app.field("Terms").fill("bin raider, scavenger");
  await app.tap("Save");
  await app.tap("Back");
  await app.tap("Search");
  await app.searchBox().fill("bin raider");
  await expect.poll(app.rowTitles).toEqual(["Scavenger"]);

  await page.goto("/synonyms");
  await app.tap(/^Edit group bin raider/);
  await app.tap("Delete group");
  await app.tap("Back");
  await app.tap("Search");
  await app.searchBox().fill("bin raider");
  await expect(app.heading("No matching cases")).toBeVisible();
});

test("the built-in groups can be browsed and searched", async ({ app }) => {
  await app.open("/synonyms");
  await app.searchBox().fill("EMESIS");
  await expect(app.text("vomiting")).toBeVisible();
  await app.radio("Topic", "Eyes").click();
  await expect(app.heading("No groups here")).toBeVisible();
});
