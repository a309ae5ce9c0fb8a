export const init = jest.fn();
export const captureException = jest.fn();
