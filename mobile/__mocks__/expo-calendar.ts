export const createEventInCalendarAsync = jest.fn(async () => ({ action: 'saved' }));
