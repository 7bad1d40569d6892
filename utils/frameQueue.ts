export type EnqueueTask = (task: () => void) => void;

/** Returns a function that runs tasks in order, at most `tasksPerFrame` in one frame, and at once within that limit. */
export function createFrameQueue(tasksPerFrame: number): EnqueueTask {
  const pendingTasks: (() => void)[] = [];
  let runCount = 0;

  function startFrame(): void {
    runCount = 0;
    pendingTasks.splice(0, tasksPerFrame).forEach(enqueueTask);
  }

  function enqueueTask(task: () => void): void {
    if (runCount === tasksPerFrame) {
      pendingTasks.push(task);
      return;
    }
    if (runCount === 0) requestAnimationFrame(startFrame);
    runCount += 1;
    task();
  }

  return enqueueTask;
}
