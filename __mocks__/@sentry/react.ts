export const makeFetchTransport = jest.fn();
