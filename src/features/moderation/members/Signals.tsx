import Radar from 'lucide-react-native/icons/radar';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberFile} from '#contract/moderation/views';
import {Banner, Photo, Row, space, Text, Touchable} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';

export function Signals({member: {signals, photos}}: {member: MemberFile}): ReactNode {
  const t = useTexts('moderationMember');
  const {open} = useNavigate();
  if (signals.length === 0) return null;

  const matches = signals.filter(signal => signal.kind === 'similar_photo');
  const sentences = signals.flatMap(signal => {
    if (signal.kind === 'pasted_opener') return t(signal.kind, {count: signal.recipients});
    if (signal.kind === 'contact_details')
      return t(signal.kind, {found: signal.found.map(kind => t(kind)).join(', ')});
    return signal.kind === 'rejoined' ? t(signal.kind) : [];
  });
  if (matches.length > 0) sentences.push(t('similar_photo'));

  return (
    <Banner icon={Radar}>
      {sentences.map(sentence => (
        <Text key={sentence} variant="captionStrong" color="notice">
          {sentence}
        </Text>
      ))}
      <Row wrap gap="md">
        {matches.map(({photoId, otherPhoto, otherUserId}) => {
          const at = photos.findIndex(({id}) => id === photoId);
          return (
            <Touchable
              key={photoId + otherPhoto.id}
              aria-label={t('otherAccount', {number: at + 1})}
              onPress={() => open('ModerationMember', {userId: otherUserId})}
              style={styles.pair}
            >
              <Photo photo={photos[at] ?? null} size="card" style={styles.half} />
              <Photo photo={otherPhoto} size="card" style={styles.half} />
            </Touchable>
          );
        })}
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    gap: 2,
    marginTop: space.xs,
    borderRadius: space.sm,
    overflow: 'hidden',
  },
  half: {width: 56, height: 70},
});
