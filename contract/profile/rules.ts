import {ageOn, warsawDate} from '../common/calendar.ts';
import {withoutInvisible} from '../common/text.ts';
import type {Rule} from '../common/wording.ts';
import {AGE, HEIGHT_CM} from './limits.ts';

export function birthDateRule(now: Date): Rule<string> {
  return birthDate => {
    const age = ageOn(birthDate, warsawDate(now));
    if (age < 0 || age > AGE.max) {
      return 'profile:birthDateRule.checkYearBirth';
    }
    if (age < AGE.min) {
      return {key: 'profile:birthDateRule.youMustAt', values: {ageMin: AGE.min}};
    }
    return null;
  };
}

export const ageRangeRule: Rule<{ageMin?: number; ageMax?: number}> = ({ageMin, ageMax}) =>
  ageMin !== undefined && ageMax !== undefined && ageMin > ageMax
    ? 'profile:ageRangeRule.lowestAgeCannot'
    : null;

export const nameRule: Rule<string> = name =>
  /\p{L}/u.test(withoutInvisible(name)) &&
  !/[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u.test(name.trim())
    ? null
    : 'profile:nameRule.writeNameLetters';

export const promptsRule: Rule<readonly {prompt: string}[]> = answers =>
  new Set(answers.map(answer => answer.prompt)).size === answers.length
    ? null
    : 'profile:promptsRule.answerEachPrompt';

export const heightRule: Rule<number> = cm =>
  Number.isInteger(cm) && cm >= HEIGHT_CM.min && cm <= HEIGHT_CM.max
    ? null
    : {key: 'profile:notAHeight', values: HEIGHT_CM};

export const captionsRule: Rule<readonly {photoId: string}[]> = captions =>
  new Set(captions.map(({photoId}) => photoId)).size === captions.length
    ? null
    : 'profile:oneCaptionEach';
