import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { checkChatInBackground } from "../Notifications/chatNotifications";

const CHAT_TASK_NAME = "check-chat";
// The shortest interval that Android allows. iOS runs the task far less often.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope of the entry: the system starts the task without mounting the app. */
export function defineBackgroundChatCheck(dependencies) {
  TaskManager.defineTask(CHAT_TASK_NAME, async () => {
    await checkChatInBackground(dependencies);
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export const backgroundTask = {
  register: () =>
    BackgroundTask.registerTaskAsync(CHAT_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
