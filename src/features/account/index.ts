export {ChangeEmail} from './ChangeEmail';
export {DeleteAccount, DeleteAccountButton} from './DeleteAccount';
export {Devices} from './Devices';
export {ExportDataButton} from './ExportDataButton';
export {LateOutcomes} from './LateOutcomes';
