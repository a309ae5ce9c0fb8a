import type {MemberCard} from '#contract/members/views';
import type {PublicContent} from '#contract/profile/views';

/** More than a card shows, and far less than a page of whole bios would weigh. */
const BIO_START = 120;

const graphemes = new Intl.Segmenter();

function startOf(bio: string): string {
  const text = bio.replace(/\s+/g, ' ');
  if (text.length <= BIO_START) return text;
  const lastSpace = text.lastIndexOf(' ', BIO_START);
  const end = lastSpace > 0 ? lastSpace : graphemes.segment(text).containing(BIO_START)!.index;
  return `${text.slice(0, end).replace(/[.,;:]+$/, '')}…`;
}

/** The member's own words for their card. */
export function quoteOf({
  prompts: [first],
  bio,
}: Pick<PublicContent, 'prompts' | 'bio'>): MemberCard['quote'] {
  if (first) return {prompt: first.prompt, text: first.answer};
  return bio ? {prompt: null, text: startOf(bio)} : null;
}
