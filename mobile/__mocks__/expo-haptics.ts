export const NotificationFeedbackType = { Success: 'success' };
export const notificationAsync = jest.fn(async () => {});
