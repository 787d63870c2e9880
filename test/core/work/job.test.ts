import { runAtOnce, runInSlices, stage } from "@/core/work/job";

function* count(steps, onStep = () => {}) {
  for (let step = 1; step <= steps; step++) {
    onStep();
    yield step / steps;
  }
  return "done";
}

test("a sliced job lets other work in before a frame has passed", async () => {
  let clock = 0;
  const now = jest.spyOn(Date, "now").mockImplementation(() => clock);
  const pausedAt = [];
  const result = await runInSlices(
    count(10, () => (clock += 4)),
    () => pausedAt.push(clock),
  );
  now.mockRestore();
  expect(result).toBe("done");
  expect(pausedAt).toEqual([12, 24, 36]);
});

test("a stage fills its own share of the progress", () => {
  expect([...stage(count(2), 0.5, 1)]).toEqual([0.75, 1]);
  expect(runAtOnce(stage(count(2), 0, 1))).toBe("done");
});
