import type {ReactNode} from 'react';
import {textRule} from '#contract/common/text';
import {NOTE_LENGTH} from '#contract/moderation/queue';
import {photoRule, reasonRule, type Reason} from '#contract/moderation/reasons';
import type {OwnPhoto} from '#contract/profile/views';
import {
  bind,
  Button,
  FormError,
  RadioList,
  Sheet,
  Tag,
  Text,
  TextInput,
  useConfirmDiscard,
} from '../../components';
import {useForm, useSay, useTexts} from '../../hooks';
import type {ApiError} from '../../services/http';
import {PhotoChoice} from './case/PhotoChoice';
import {useShortcuts, useShowsKeys} from './shortcuts';

export interface Grounds<Why> {
  reason: Why;
  note: string;
  photoId?: string;
}

interface ReasonSheetProps<Why> {
  action: 'reject' | 'rejectPhoto' | 'refuse' | 'suspend' | 'take_down' | 'take_down_photo';
  /** The id of the item or member, under which unsent words are kept. */
  aboutId?: string;
  /** Whom it is about. */
  name?: string | null;
  /** Empty for a decision that is explained in words alone. */
  reasons: readonly Why[];
  /** For a decision about one of these. */
  photos?: OwnPhoto[];
  onSubmit: (grounds: Grounds<Why>) => Promise<ApiError | undefined> | undefined;
  onClose: () => void;
}

/** Asks for the grounds of a decision against a member, which also confirms it. */
export function ReasonSheet<Why extends Reason>({
  action,
  aboutId,
  name,
  reasons,
  photos,
  onSubmit,
  onClose,
}: ReasonSheetProps<Why>): ReactNode {
  const t = useTexts('moderation');
  const common = useTexts('common');
  const say = useSay();
  const confirmDiscard = useConfirmDiscard();
  const showsKeys = useShowsKeys();
  const listed = reasons.length > 0;
  const form = useForm({
    initialValues: {reason: null as Why | null, note: '', photoId: null as string | null},
    keptAs: aboutId && `${action}:${aboutId}`,
    rules: {
      photoId: photos && photoRule,
      reason: listed ? reasonRule : undefined,
      note: textRule({...NOTE_LENGTH, min: listed ? 0 : 1}),
    },
    async onSubmit({reason, note, photoId}) {
      const error = await onSubmit({reason: reason as Why, note, photoId: photoId ?? undefined});
      if (!error) onClose();
      return error;
    },
  });
  const reason = bind(form, 'reason');
  useShortcuts(
    {
      ...Object.fromEntries(
        reasons.map((value, index) => [index + 1, () => reason.onChange(value)]),
      ),
      submit: () => form.isSubmitting || form.submitForm(),
    },
    {inSheet: true},
  );

  async function close() {
    if (!form.values.note || (await confirmDiscard())) onClose();
  }

  const options = reasons.map((value, index) => ({
    value,
    label: say(`moderation:decisionReason.${value}`),
    detail: showsKeys && <Tag label={String(index + 1)} />,
  }));
  const footer = (
    <>
      <FormError form={form} />
      <Button label={t(action)} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Sheet
      visible
      title={name ? `${t(action)}: ${name}` : t(action)}
      onClose={close}
      footer={footer}
    >
      <Text color="muted">{t(`${action}Hint`)}</Text>
      {photos && <PhotoChoice photos={photos} {...bind(form, 'photoId')} />}
      {listed && <RadioList label={t('reason')} hideLabel options={options} {...reason} />}
      {action !== 'rejectPhoto' && (
        <TextInput
          label={t('note')}
          aside={listed ? common('optional') : undefined}
          hint={t('noteHint')}
          multiline
          limit={NOTE_LENGTH.max}
          {...bind(form, 'note')}
        />
      )}
    </Sheet>
  );
}
