import {ANSWER_FIELDS, type Answers} from '../catalogue/ids.ts';
import type {Caption, RevisionContent} from './views.ts';

/** One choice from a short list, in which a moderator has nothing to find. */
const FIXED_ANSWERS = ['goal', 'heightCm', 'languages', ...ANSWER_FIELDS] as const;

/** Free text that a member may leave out. */
const OPTIONAL_TEXTS = ['bio', 'occupation', 'hometown'] as const;

/** What a revision holds and a moderator is shown. The town's name follows from `cityId`. */
// prettier-ignore
export const REVIEWED_FIELDS = [
  'displayName', 'birthDate', 'gender', 'cityId', 'values', 'interests', 'prompts', 'captions',
  ...OPTIONAL_TEXTS, ...FIXED_ANSWERS,
] as const;
export type ReviewedField = (typeof REVIEWED_FIELDS)[number];
export type Content = Pick<RevisionContent, ReviewedField>;

/** The answers that are kept only with explicit consent, like the gender sought. */
export const CONSENTED_ANSWERS = ['religion', 'faithPractice'] as const;

export const NO_CONSENTED_ANSWERS = Object.fromEntries(
  CONSENTED_ANSWERS.map(field => [field, null]),
);

export function contentOf(source: Content): Content {
  return Object.fromEntries(REVIEWED_FIELDS.map(field => [field, source[field]])) as Content;
}

/** The order in which values, interests and languages were picked is not a change. */
function comparable(content: Content, field: ReviewedField): string {
  if (field === 'values' || field === 'interests' || field === 'languages')
    return [...(content[field] ?? [])].sort().join();
  if (field === 'captions')
    return JSON.stringify((content.captions ?? []).map(c => [c.photoId, c.text]).sort());
  if (field === 'prompts') return JSON.stringify(content.prompts.map(p => [p.prompt, p.answer]));
  return JSON.stringify(content[field] ?? null);
}

export function changedFields(before: Content, after: Content): ReviewedField[] {
  return REVIEWED_FIELDS.filter(field => comparable(before, field) !== comparable(after, field));
}

/** `shown` with those of the edits that need no review: fixed answers, and text taken away. */
export function withUnreviewed(shown: Content, edited: Content): Content {
  const answered = edited.prompts.map(({prompt}) => prompt);
  return {
    ...contentOf(shown),
    ...Object.fromEntries(FIXED_ANSWERS.map(field => [field, edited[field]])),
    ...Object.fromEntries(
      OPTIONAL_TEXTS.map(field => [field, edited[field] ? shown[field] : null]),
    ),
    captions: captionsOf(shown, edited.captions?.map(({photoId}) => photoId) ?? []),
    prompts: shown.prompts.filter(p => answered.includes(p.prompt)),
  };
}

/** The content with those of its fields replaced that `changes` names. An empty text is none. */
export function withChanges(content: Content, changes: Partial<Content>): Content {
  const given = REVIEWED_FIELDS.filter(field => changes[field] !== undefined);
  const edited = {...contentOf(content), ...Object.fromEntries(given.map(f => [f, changes[f]]))};
  return {
    ...edited,
    ...Object.fromEntries(OPTIONAL_TEXTS.map(field => [field, edited[field] || null])),
    captions: edited.captions?.filter(({text}) => text !== ''),
  };
}

/** The captions of these photos alone. */
export function captionsOf(
  {captions = []}: Pick<Content, 'captions'>,
  photoIds: string[],
): Caption[] {
  return captions.filter(({photoId}) => photoIds.includes(photoId));
}

export function withCaptions<Photo extends {id: string}>(
  photos: Photo[],
  captions: Caption[] = [],
): (Photo & {caption?: string})[] {
  return photos.map(photo => ({
    ...photo,
    caption: captions.find(({photoId}) => photoId === photo.id)?.text,
  }));
}

/** All that the member wrote themselves. */
export function writtenIn(content: Content): string[] {
  return [
    content.displayName,
    ...OPTIONAL_TEXTS.flatMap(field => content[field] ?? []),
    ...content.prompts.map(({answer}) => answer),
    ...(content.captions ?? []).map(({text}) => text),
  ];
}

export const NO_ANSWERS = Object.fromEntries(ANSWER_FIELDS.map(field => [field, null])) as Answers;
