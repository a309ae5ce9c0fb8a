import {getLocales} from 'expo-localization';
import {deviceLanguage, deviceName} from '.';

function apiOriginWhenBuiltWith(apiUrl: string | undefined): string {
  jest.resetModules();
  jest.doMock('./buildSettings', () => ({buildSettings: {apiUrl}}));
  return jest.requireActual<typeof import('.')>('.').apiOrigin;
}

test('the server is the one that the build names, or else the local one', () => {
  expect(apiOriginWhenBuiltWith('https://example.test/')).toBe('https://example.test');
  expect(apiOriginWhenBuiltWith(undefined)).toBe('http://localhost:3000');
});

test('a Polish phone gets Polish and any other gets English', () => {
  const languageFor = (languageTag: string) => {
    jest
      .mocked(getLocales)
      .mockReturnValueOnce([{languageTag}] as unknown as ReturnType<typeof getLocales>);
    return deviceLanguage();
  };
  expect(['pl-PL', 'de-DE'].map(languageFor)).toEqual(['pl', 'en']);
});

test('a device is named by its model and system', () => {
  expect(deviceName()).toBe('Pixel 9, Android 16');
});
