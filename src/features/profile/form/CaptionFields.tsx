import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {PHOTO_ASPECT} from '#contract/photos/limits';
import {CAPTION_LENGTH} from '#contract/profile/limits';
import {bind, Column, Photo, radius, Row, Section, TextInput} from '../../../components';
import {useSay, useTexts, type Form} from '../../../hooks';
import {isUnsent} from '../../photos';
import type {Draft} from './draft';
import {captionRule} from './rules';

export function CaptionFields({form}: {form: Form<Draft>}): ReactNode {
  const t = useTexts('profileForm');
  const say = useSay();
  const {value: captions, onChange} = bind(form, 'captions');
  const {photos} = form.values;
  if (photos.every(isUnsent)) return null;

  function write(photoId: string, text: string) {
    const others = captions.filter(caption => caption.photoId !== photoId);
    onChange(text ? [...others, {photoId, text}] : others);
  }

  return (
    <Section title={t('captions')} hint={t('captionsHint')}>
      {photos.map((photo, index) => {
        if (isUnsent(photo)) return null;
        const text = captions.find(({photoId}) => photoId === photo.id)?.text ?? '';
        const problem = captionRule(text);
        return (
          <Row key={photo.id} gap="md" align="flex-start">
            <Photo photo={photo} size="card" style={styles.photo} />
            <Column grow>
              <TextInput
                label={t('caption', {number: index + 1})}
                limit={CAPTION_LENGTH.max}
                value={text}
                onChange={typed => write(photo.id, typed)}
                error={problem ? say(problem) : undefined}
              />
            </Column>
          </Row>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: {width: 60, aspectRatio: PHOTO_ASPECT, borderRadius: radius.control},
});
