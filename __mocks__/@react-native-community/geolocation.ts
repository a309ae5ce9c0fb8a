export default {setRNConfiguration: jest.fn(), getCurrentPosition: jest.fn()};
