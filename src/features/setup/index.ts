export {SetupWizard} from './SetupWizard';
