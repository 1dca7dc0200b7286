export const openAuthSessionAsync = jest.fn(async (_url: string) => ({ type: 'cancel' }));
export const openBrowserAsync = jest.fn(async (_url: string) => ({ type: 'cancel' }));
export const dismissBrowser = jest.fn(async () => ({ type: 'dismiss' }));
