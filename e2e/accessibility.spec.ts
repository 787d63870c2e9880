import { AxeBuilder } from "@axe-core/playwright";

import { LIMITS } from "@/core/case/limits";

import { writtenCases } from "../dev/samples/written";
import { expect, makeCase, test } from "./app";
import { escapingText, roomForContent, smallTargets } from "./pageChecks";
import { TOUR } from "./tour";

const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const samples = writtenCases(new Date());

function longestCase() {
  const text = (length, start = "") =>
    start
      .padEnd(length, "Vomiting with hypoadrenocorticism and WWWWWWWWWWWWWWWWWWWWWWWW β μ ↑ ")
      .trim();
  const chips = Array.from({ length: LIMITS.chips }, (_, index) => text(LIMITS.chip, `${index} `));
  const filled = (fields, value) =>
    Object.fromEntries(fields.split(" ").map((field) => [field, value]));
  return makeCase({
    ...filled("patientName species breed age complaint history examFindings", text(LIMITS.text)),
    ...filled("treatmentPlan outcome lessonsLearned", text(LIMITS.text)),
    ...filled("symptoms diagnoses differentials tags", chips),
    title: text(LIMITS.title),
    diagnostics: chips.slice(0, LIMITS.tests).map((name) => ({ id: name, name, result: name })),
    weightKg: LIMITS.weightKg,
    dateSeen: samples[0].dateSeen,
    updatedAt: new Date().toISOString(),
  });
}

test.describe.configure({ timeout: 240_000 });

for (const [leg, walk] of Object.entries(TOUR)) {
  test(`${leg}: WCAG 2.2 AA and 44 pt targets, in light and dark`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    async function stop(name, landmark) {
      await expect(landmark.first()).toBeVisible();
      expect.soft(await page.evaluate(smallTargets), name).toEqual([]);
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(WCAG)
          .analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`),
        );
        expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
      }
    }
    await walk({ app, page, cases: samples, stop });
  });

  test(`${leg}: fits 320 pt at 200% text, with the longest values`, async ({ app, page }, info) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.addInitScript(() =>
      addEventListener(
        "DOMContentLoaded",
        () => (document.documentElement.style.fontSize = "200%"),
      ),
    );
    async function stop(name, landmark) {
      await expect(landmark.first()).toBeVisible();
      expect.soft(await page.evaluate(escapingText), name).toEqual([]);
      expect.soft(await page.evaluate(roomForContent), name).toBeGreaterThan(0.4);
      await page.screenshot({ path: info.outputPath(`${name.replaceAll("/", "_")}.png`) });
    }
    await walk({ app, page, cases: [longestCase(), ...samples], stop });
  });
}

for (const [opener, title] of [
  ["Change status", "Change status"],
  ["Discard draft", "Discard this draft?"],
]) {
  test(`focus moves into "${title}", stays there, and comes back`, async ({ app, page }) => {
    const prepare = (notebook) => notebook.saveDraft(null, { title: "Draft" });
    const path = opener === title ? `/case/${samples[0].id}` : "/";
    await app.open(path, { cases: samples, prepare });
    await app.button(opener).press("Enter");
    for (let tabs = 0; tabs < 6; tabs++) {
      await expect(app.dialog(title).locator(":focus")).toHaveCount(1);
      await page.keyboard.press("Tab");
    }
    await page.keyboard.press("Escape");
    await expect(app.dialog(title)).toHaveCount(0);
    await expect(app.button(opener)).toBeFocused();
  });
}

test("errors, counts and toasts are live regions", async ({ app, page }) => {
  await app.open("/library", { cases: samples });
  await expect(page.getByRole("status")).toHaveText("40 cases");
  await app.tap("New case");
  await app.tap("Save");
  await expect(page.getByRole("alert")).toHaveText("Title is required");
  await app.field("Title").fill("Colic");
  await app.tap("Save");
  await expect(page.getByRole("alert")).toHaveText("Case saved");
});

test("a keyboard opens a row and a section", async ({ app }) => {
  await app.open("/", { cases: samples });
  await app.rows().first().press("Enter");
  await app.button("Edit").press("Enter");
  await app.button(/^Patient /).press("Enter");
  await expect(app.button("Patient")).toHaveAttribute("aria-expanded", "true");
});

test("with reduced motion, a sheet appears without sliding", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.open(`/case/${samples[0].id}`, { cases: samples });
  await page.evaluate(() => {
    window.seenAt = new Set();
    setInterval(() => {
      const top = document.querySelector("[aria-modal] h2")?.getBoundingClientRect().top;
      if (top < innerHeight) window.seenAt.add(top);
    });
  });
  await app.tap("Change status");
  await app.radio("Change status", "Closed").hover();
  expect(await page.evaluate(() => window.seenAt.size)).toBe(1);
});
