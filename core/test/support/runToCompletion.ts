/** Runs every slice of `task` and returns its result. */
export function runToCompletion(task) {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
