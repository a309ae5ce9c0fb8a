export const launchImageLibrary = jest.fn(async () => ({didCancel: true}));
export const launchCamera = jest.fn(async () => ({didCancel: true}));
