export const AndroidImportance = { DEFAULT: 5, MAX: 7 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** The phone's notification centre: what it shows now, and what it holds for later, by identifier. */
export const centre = { allowed: true, shown: new Map(), scheduled: new Map() };

export const getPermissionsAsync = async () => ({ granted: centre.allowed, canAskAgain: false });
export const requestPermissionsAsync = getPermissionsAsync;

export async function scheduleNotificationAsync(request) {
  if (request.trigger?.date) centre.scheduled.set(request.identifier, request);
  else if (centre.allowed) centre.shown.set(request.identifier, request);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void centre.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.scheduled.clear();
export const dismissNotificationAsync = async (id) => void centre.shown.delete(id);
export const dismissAllNotificationsAsync = async () => centre.shown.clear();

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
