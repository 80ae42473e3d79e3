const steps = [];

/** Runs `step` when the current test ends, before the steps that were added earlier. */
export function afterTest(step) {
  steps.push(step);
}

export async function cleanUp() {
  while (steps.length > 0) await steps.pop()();
}
