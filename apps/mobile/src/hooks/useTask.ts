import type { TaskOptions } from "@joinery/core/common/SlicedTask";
import { useState } from "react";

const MIN_PROGRESS_STEP = 0.01;

export interface RunningTask {
  fraction: number;
  onCancel(): void;
}

interface TaskRunner {
  /** Undefined while no task runs. */
  task: RunningTask | undefined;
  /** Resolves to undefined when the user cancels. The task outlives the component. */
  runTask<Result>(
    operation: (options: TaskOptions) => Promise<Result>,
  ): Promise<Result | undefined>;
}

/** Holds the state that `TaskProgress` shows. */
export function useTask(): TaskRunner {
  const [task, setTask] = useState<RunningTask>();
  const runTask: TaskRunner["runTask"] = async (operation) => {
    const controller = new AbortController();
    let shownFraction = -1;
    function onProgress(fraction: number): void {
      if (fraction - shownFraction < MIN_PROGRESS_STEP) return;
      shownFraction = fraction;
      setTask({ fraction, onCancel: () => controller.abort() });
    }
    onProgress(0);
    try {
      return await operation({ signal: controller.signal, onProgress });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
      return undefined;
    } finally {
      setTask(undefined);
    }
  };
  return { task, runTask };
}
