import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {PROMPTS, type Prompt} from '#contract/catalogue/ids';
import {PROMPT_ANSWER_LENGTH, PROMPTS_MAX} from '#contract/profile/limits';
import type {PromptAnswer} from '#contract/profile/views';
import {
  bind,
  Button,
  Column,
  Section,
  TextInput,
  useActionSheet,
  useConfirm,
} from '../../../components';
import {useSay, useTexts, type Form} from '../../../hooks';
import type {Draft} from './draft';
import {promptAnswerRule} from './rules';

/** `justOne` is for the wizard, which invites a first answer and leaves the rest for later. */
export function PromptFields({form, justOne}: {form: Form<Draft>; justOne?: boolean}): ReactNode {
  const t = useTexts('profileForm');
  const say = useSay();
  const label = useSay(form.values.gender);
  const showMenu = useActionSheet();
  const confirm = useConfirm();
  const [added, setAdded] = useState<Prompt>();
  const {value: answers, onChange} = bind(form, 'prompts');

  function offerPrompts() {
    const unused = PROMPTS.filter(prompt => !answers.some(answer => answer.prompt === prompt));
    const actions = unused.map(prompt => ({
      label: `${label(`catalogue:prompt.${prompt}`)}…`,
      onPress() {
        setAdded(prompt);
        onChange([...answers, {prompt, answer: ''}]);
      },
    }));
    showMenu({title: t('addPrompt'), actions});
  }

  async function remove({prompt, answer}: PromptAnswer) {
    const question = {
      title: t('removePromptTitle'),
      confirmLabel: t('removePrompt'),
      destructive: true,
    };
    if (answer.trim() && !(await confirm(question))) return;
    onChange(answers.filter(other => other.prompt !== prompt));
  }

  return (
    <Section
      title={t('prompts')}
      hint={justOne ? t('firstPromptHint') : t('promptsHint', {max: PROMPTS_MAX})}
    >
      {answers.map(entry => {
        const sentence = label(`catalogue:prompt.${entry.prompt}`);
        const problem = promptAnswerRule(entry.answer);
        return (
          <Column key={entry.prompt} gap="none">
            <TextInput
              label={`${sentence}…`}
              multiline
              autoFocus={entry.prompt === added}
              limit={PROMPT_ANSWER_LENGTH.max}
              value={entry.answer}
              onChange={answer =>
                onChange(answers.map(other => (other === entry ? {...entry, answer} : other)))
              }
              error={problem ? say(problem) : undefined}
            />
            <Button
              compact
              variant="quiet"
              label={t('removePrompt')}
              aria-label={t('removeNamedPrompt', {prompt: sentence})}
              onPress={() => remove(entry)}
              style={{alignSelf: 'flex-end'}}
            />
          </Column>
        );
      })}
      {answers.length < (justOne ? 1 : PROMPTS_MAX) && (
        <Button variant="secondary" icon={Plus} label={t('addPrompt')} onPress={offerPrompts} />
      )}
    </Section>
  );
}
