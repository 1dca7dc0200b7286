export const getLocales = jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]);
