export {useIntroductions} from './useIntroductions';
