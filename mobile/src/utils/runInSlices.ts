const FRAME_BUDGET_MS = 8;

/** Runs `task` between frames, so that the screen paints first and touches are handled. */
export async function runInSlices<Result>(
  task: Generator<void, Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new Error('Task aborted');
    const deadlineMs = performance.now() + FRAME_BUDGET_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadlineMs);
  }
}
