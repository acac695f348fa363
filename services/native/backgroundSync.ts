import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { AppStore } from "@/services/redux/store";
import { runBackgroundSync } from "@/services/sync/runBackgroundSync";

const TASK_NAME = "flush-sync-queue";
/** The shortest interval that Android allows. Both systems treat it as a hint. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads, because a headless start mounts no component. */
export function registerBackgroundSync(store: AppStore): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await store.dispatch(runBackgroundSync())) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
