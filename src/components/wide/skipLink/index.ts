import type {SkipLinkComponent} from './types';

/** A tablet's screen reader moves by headings, and its keyboard by arrows. */
export const SkipLink: SkipLinkComponent = () => null;
