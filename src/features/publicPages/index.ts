export {LegalLinks, LegalRows} from './LegalLinks';
