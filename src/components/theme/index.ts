export {useIsDark} from './scheme';
export * from './theme';
export {MAX_SCALE, typography, type TextVariant} from './typography';
