export {contactLimitFor, findDoor, type Door} from './door.ts';
export {shouldFold} from './folding.ts';
export {changeSettings} from './changeSettings.ts';
export {loadRequestSettings} from './settings.ts';
