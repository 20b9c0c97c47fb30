const cleanupTasks = [];

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}

export async function runCleanupTasks() {
  for (const task of cleanupTasks.splice(0).reverse()) await task();
}
