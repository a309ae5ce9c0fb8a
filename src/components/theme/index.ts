export * from './theme';
export {typography, type TextVariant} from './typography';
