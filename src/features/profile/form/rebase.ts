import isEqual from 'lodash/isEqual';
import type {Draft} from './draft';

type Item = string | {id: string} | {prompt: string} | {photoId: string};

function keyOf(item: Item): string {
  if (typeof item === 'string') return item;
  if ('photoId' in item) return item.photoId;
  return 'id' in item ? item.id : item.prompt;
}

const isPhoto = (item: Item) => typeof item !== 'string' && 'id' in item;
const twinIn = (list: Item[], item: Item) => list.find(other => keyOf(other) === keyOf(item));

/** Each side's additions and removals both hold. What the other side added comes last. */
function mergedList(opened: Item[], edited: Item[], saved: Item[]): Item[] {
  if (isEqual(opened, edited)) return saved;
  const mine = edited.flatMap(item => {
    // A photo that is on the profile already was put there by a save whose answer never came.
    const untouched = isEqual(item, twinIn(opened, item)) || (isPhoto(item) && twinIn(saved, item));
    return untouched ? (twinIn(saved, item) ?? []) : item;
  });
  return [...mine, ...saved.filter(item => !twinIn(opened, item) && !twinIn(edited, item))];
}

/** What was edited since the form was `opened`, applied to the profile as it is `saved` now. */
export function rebased(opened: Draft, edited: Draft, saved: Draft): Draft {
  const merged = (field: keyof Draft) => {
    const value = edited[field];
    if (Array.isArray(value))
      return mergedList(opened[field] as Item[], value, saved[field] as Item[]);
    return isEqual(value, opened[field]) ? saved[field] : value;
  };
  const fields = Object.keys(saved) as (keyof Draft)[];
  return {...saved, ...Object.fromEntries(fields.map(field => [field, merged(field)]))};
}
