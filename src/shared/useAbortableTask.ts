import { useEffect, useState } from 'react';

interface AbortableTask {
  /** Aborts the running task, and returns the signal of the next. */
  startTask: () => AbortSignal;
  abortTask: () => void;
}

function createAbortableTask(): AbortableTask {
  let abortController = new AbortController();

  return {
    startTask() {
      abortController.abort();
      abortController = new AbortController();
      return abortController.signal;
    },
    abortTask: () => abortController.abort(),
  };
}

/** Allows one task at a time, and aborts it on unmount. Both functions keep their identity. */
export function useAbortableTask(): AbortableTask {
  const [task] = useState(createAbortableTask);
  useEffect(() => task.abortTask, [task]);
  return task;
}
