export const createEventInCalendarAsync = jest.fn(async () => ({ action: 'saved' }));
export const requestCalendarPermissionsAsync = jest.fn(async () => ({ granted: true }));
