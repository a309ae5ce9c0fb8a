export {saveDevice} from './devices.ts';
export {changeSettings, loadSettings} from './settings.ts';
