import type {ReactNode} from 'react';
import type {Gender, Prompt} from '#contract/catalogue/ids';
import {Column, Text} from '../../components';
import {useSay} from '../../hooks';

interface QuoteProps {
  prompt: Prompt | null;
  text: string;
  gender: Gender;
  /** For a card: how many lines it has, with the prompt's. */
  lines?: number;
}

/** A member's own words, under the sentence that they finish. */
export function Quote({prompt, text, gender, lines}: QuoteProps): ReactNode {
  const say = useSay(gender);
  return (
    <Column gap={lines ? 'none' : 'xs'}>
      {prompt && (
        <Text variant="captionStrong" color="accent">
          {say(`catalogue:prompt.${prompt}`)}…
        </Text>
      )}
      <Text
        variant={lines ? 'quote' : 'name'}
        numberOfLines={lines && (prompt ? lines - 1 : lines)}
      >
        {text}
      </Text>
    </Column>
  );
}
