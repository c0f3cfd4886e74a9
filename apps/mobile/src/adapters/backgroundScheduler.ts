import { Mutex } from "@joinery/core/common/Mutex";
import type { BackgroundScheduler } from "@joinery/platform/backgroundScheduler";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "joinery-sync";
/** The shortest interval that Android accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

// Both calls first read the registration state, so overlapping calls could apply out of order.
const registrationMutex = new Mutex();

export const backgroundScheduler: BackgroundScheduler = {
  defineTask: (task) =>
    defineTask(TASK_NAME, async () =>
      (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    ),
  setEnabled: (isEnabled) =>
    registrationMutex.runExclusive(() =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
    ),
};
