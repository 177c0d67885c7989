import { useRef, useState } from "react";

type ExclusiveTask = { runTask: (task: () => Promise<void>) => void; isRunning: boolean };

/** Runs one task at a time and ignores any other meanwhile, so a double tap acts once. */
export function useExclusiveTask(onError: (error: unknown) => void): ExclusiveTask {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runTask(task: () => Promise<void>): void {
    if (!isRunningRef.current) {
      setRunning(true);
      void task()
        .catch(onError)
        .finally(() => setRunning(false));
    }
  }

  return { runTask, isRunning };
}
