export {contactLimitFor, findDoor, type Door} from './door.ts';
export {shouldFold} from './folding.ts';
export {loadRequestSettings, saveRequestSettings} from './settings.ts';
