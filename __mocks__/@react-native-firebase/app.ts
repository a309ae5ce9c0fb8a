/** As in a build without Firebase's files. */
export const getApps = jest.fn((): unknown[] => []);
