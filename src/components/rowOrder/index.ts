import type {RowFrame} from './types';

/** A phone's screen reader goes by where rows are drawn. */
export const OrderedRow: RowFrame | undefined = undefined;
