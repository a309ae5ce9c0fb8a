// The real SDK connects to Tencent as soon as it is created.
export default {
  create: jest.fn(() => ({
    setLogLevel: jest.fn(),
    registerPlugin: jest.fn(),
    on: jest.fn(),
    login: jest.fn(async () => ({})),
    destroy: jest.fn(async () => {}),
  })),
};
