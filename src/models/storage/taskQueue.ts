/** Runs tasks one at a time, in the order of their arrival. A failed task does not stop later ones. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  return {
    enqueue<T>(task: () => Promise<T>): Promise<T> {
      const result = lastTask.then(() => {
        if (isClosed) throw new Error('A task was enqueued on a closed queue.');
        return task();
      });
      lastTask = result.catch(() => undefined);
      return result;
    },
    /** Rejects every task that has not started. */
    close(): void {
      isClosed = true;
    },
  };
}

export type TaskQueue = ReturnType<typeof createTaskQueue>;
