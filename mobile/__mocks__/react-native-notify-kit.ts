export const AndroidImportance = { LOW: 2 };
export const AndroidForegroundServiceType = { FOREGROUND_SERVICE_TYPE_SPECIAL_USE: 1073741824 };

let serviceTask: () => Promise<void>;
let running = false;

/** As on Android, the first foreground notification starts the registered task. */
export default {
  registerForegroundService: (task) => void (serviceTask = task),
  onBackgroundEvent: jest.fn(),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(async ({ android }) => {
    if (!android.asForegroundService || running) return;
    running = true;
    void serviceTask();
  }),
  stopForegroundService: jest.fn(async () => void (running = false)),
};
