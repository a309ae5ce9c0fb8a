import {NativeModules} from 'react-native';

const cancel = (_options: object, answer: (response: object) => void) => answer({didCancel: true});

// The library's own JavaScript runs, over a native module whose picker the member closes.
NativeModules.ImagePicker = {launchImageLibrary: jest.fn(cancel), launchCamera: jest.fn(cancel)};
const library = jest.requireActual('react-native-image-picker');

export const launchImageLibrary = jest.fn(library.launchImageLibrary);
export const launchCamera = jest.fn(library.launchCamera);
