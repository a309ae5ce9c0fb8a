export const getLocales = jest.fn(() => [{languageTag: 'en-GB'}]);
