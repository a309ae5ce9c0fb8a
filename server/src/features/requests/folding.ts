import {requestErrors} from '#contract/requests/errors';
import type {Db} from '../../services/database/database.ts';
import {Refusal} from '../../services/refusal.ts';
import {containsAnyOf, isAbusive} from './abuse/matching.ts';
import {loadRequestSettings} from './settings.ts';

interface Written {
  recipientId: string;
  words: string;
  askIfOffensive?: boolean;
}

/** The sender is asked only about the common words, or he could find out the recipient's own. */
export async function shouldFold(db: Db, entry: Written): Promise<boolean> {
  if (isAbusive(entry.words)) {
    if (entry.askIfOffensive) throw new Refusal(requestErrors.may_offend);
    return true;
  }
  const {hiddenWords} = await loadRequestSettings(db, entry.recipientId);
  return containsAnyOf(entry.words, hiddenWords);
}
