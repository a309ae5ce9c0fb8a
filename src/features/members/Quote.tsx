import type {ReactNode} from 'react';
import type {Gender, Prompt} from '#contract/catalogue/ids';
import {Column, Text} from '../../components';
import {useSay} from '../../hooks';

interface QuoteProps {
  prompt: Prompt | null;
  text: string;
  gender: Gender;
  /** Three lines in all, for a card. */
  brief?: boolean;
}

/** A member's own words, under the sentence that they finish. */
export function Quote({prompt, text, gender, brief}: QuoteProps): ReactNode {
  const say = useSay(gender);
  return (
    <Column gap={brief ? 'none' : 'xs'}>
      {prompt && (
        <Text variant="captionStrong" color="accent">
          {say(`catalogue:prompt.${prompt}`)}…
        </Text>
      )}
      <Text variant={brief ? 'quote' : 'name'} numberOfLines={brief ? (prompt ? 2 : 3) : undefined}>
        {text}
      </Text>
    </Column>
  );
}
