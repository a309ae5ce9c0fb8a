export {ScamSuspensionWarning} from './ScamSuspensionWarning';
export {ScamWarning} from './ScamWarning';
