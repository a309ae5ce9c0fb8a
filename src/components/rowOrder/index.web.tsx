import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {View, type ViewInstance} from 'react-native';
import type {RowFrame} from './types';

const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

function sortRows(list: Element) {
  unsorted.delete(list);
  const rows = [...list.children].sort((a, b) => indexes.get(a)! - indexes.get(b)!);
  // A row that is moved loses the focus, so the others are arranged around that one.
  const focused = rows.findIndex(row => row.contains(document.activeElement));
  const anchor = focused < 0 ? rows.length >> 1 : focused;
  for (let at = anchor; at > 0; at--) {
    if (rows[at]!.previousSibling !== rows[at - 1]) rows[at]!.before(rows[at - 1]!);
  }
  for (let at = anchor; at < rows.length - 1; at++) {
    if (rows[at]!.nextSibling !== rows[at + 1]) rows[at]!.after(rows[at + 1]!);
  }
}

/** A recycled row keeps its place in the document, which the Tab key and screen readers follow. */
export const OrderedRow: RowFrame | undefined = function OrderedRow({index, ref, ...props}) {
  const view = useRef<ViewInstance>(null);
  useImperativeHandle(ref, () => view.current!, []);
  useLayoutEffect(() => {
    const row = view.current as unknown as Element;
    const list = row.parentElement!;
    indexes.set(row, index);
    if (!unsorted.has(list)) queueMicrotask(() => sortRows(list));
    unsorted.add(list);
  }, [index]);
  return <View ref={view} {...props} />;
};
