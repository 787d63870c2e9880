import { derivedCaseId } from "@/core/case/ids";

test("derived ids are the same in every release, so an old import is still recognised", () => {
  expect([[], ["Colic", 2], ["é🐎"]].map(derivedCaseId)).toEqual([
    "15yjd1o0kd2gge0w3484i",
    "12wxlr000c3z6n0konfi9",
    "1otqaks1ivk2x51eoj5jx",
  ]);
});
