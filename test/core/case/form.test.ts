import { blankContent } from "@/core/case/case";
import { checkForm, formOf } from "@/core/case/form";
import { derivedCaseId, newCaseId } from "@/core/case/ids";
import { createI18n } from "@/i18n";
import { describeCaseProblem } from "@/i18n/caseProblem";

const { t } = createI18n();
const check = (typed) =>
  checkForm({ ...formOf(blankContent()), title: "Colic", ...typed }, "2027-01-07");
const numbered = (count) => Array.from({ length: count }, (_, index) => `item ${index}`);
const rows = (count) => numbered(count).map((name) => ({ id: name, name, result: "" }));

test.each([
  [{ title: "  " }, "Title is required"],
  [{ title: "x".repeat(121) }, "Title must be at most 120 characters"],
  [{ history: "x".repeat(5001) }, "History must be at most 5,000 characters"],
  [{ pendingChips: { tags: "x".repeat(81) } }, "Tags must each be 1 to 80 characters"],
  [{ symptoms: numbered(51) }, "Symptoms can hold at most 50 items"],
  [{ weightText: "2000.1" }, "Weight must be between 0 and 2,000 kg"],
  [{ weightText: "-1" }, "Weight must be between 0 and 2,000 kg"],
  [{ weightText: "heavy" }, "Weight must be a number, such as 4.5"],
  [{ weightText: "1,200" }, "Is that 1200 kg or 1.2 kg? Type the one you mean."],
  [{ dateSeen: "2027-01-08" }, "Date seen can't be in the future"],
  [{ diagnostics: [{ id: "a", name: "", result: "high" }] }, "A test needs a name"],
  [{ diagnostics: rows(41) }, "A case can hold at most 40 tests"],
])("a form that breaks rule %# is refused", (typed, message) => {
  expect(check(typed).problems.map((problem) => describeCaseProblem(t, problem))).toEqual([
    message,
  ]);
});

test("values at each limit are saved whole, and an emoji counts as one character", () => {
  const typed = {
    title: "🐕".repeat(120),
    history: "x".repeat(5000),
    symptoms: numbered(50),
    diagnostics: rows(40),
    dateSeen: "2027-01-07",
  };
  expect(check({ ...typed, weightText: "2000" }).value).toMatchObject({ ...typed, weightKg: 2000 });
});

test.each([
  ["4,5", 4.5],
  ["4.5", 4.5],
  ["0,350", 0.35],
  ["1.200", 1.2],
  ["1,200.5", 1200.5],
  ["1 200", 1200],
  ["", null],
])("the weight %j is %j kg", (weightText, kg) => {
  expect(check({ weightText }).value.weightKg).toBe(kg);
});

test("text left in a chip field is saved, without repeating a chip", () => {
  const { value } = check({ symptoms: ["Cough"], pendingChips: { symptoms: "cough, fever" } });
  expect(value.symptoms).toEqual(["Cough", "fever"]);
});

test("a blank test row is dropped, and a later row's problem still points at that row", () => {
  const blank = { id: "a", name: "", result: " " };
  expect(check({ diagnostics: [blank] }).value.diagnostics).toEqual([]);
  expect(check({ diagnostics: [blank, { id: "b", name: "", result: "5" }] }).problems).toEqual([
    { field: "diagnostics", code: "testNameMissing", index: 1, part: "name" },
  ]);
});

test("case ids have 21 characters, whether random or derived", () => {
  expect(newCaseId()).toHaveLength(21);
  expect(derivedCaseId(["ids"])).toHaveLength(21);
});
