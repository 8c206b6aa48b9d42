const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` after the current test, before the tasks that were registered earlier. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.unshift(task);
}

afterEach(async () => {
  for (const task of cleanupTasks.splice(0)) await task();
});
