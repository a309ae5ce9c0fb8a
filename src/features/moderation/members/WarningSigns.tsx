import Radar from 'lucide-react-native/icons/radar';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberFile} from '#contract/moderation/views';
import {Banner, Button, Photo, Row, space, Text, Touchable} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';

export function WarningSigns({member: {signals, photos}}: {member: MemberFile}): ReactNode {
  const t = useTexts('moderationMember');
  const reports = useTexts('reports');
  const {open} = useNavigate();
  if (signals.length === 0) return null;

  const matches = signals.filter(sign => sign.kind === 'similar_photo');
  const sameSelfie = signals.flatMap(sign =>
    sign.kind === 'reused_selfie' ? sign.otherUserIds : [],
  );
  const sentences = signals.flatMap(sign => {
    if (sign.kind === 'pasted_opener') return t(sign.kind, {count: sign.recipients});
    if (sign.kind === 'contact_details')
      return t(sign.kind, {found: sign.found.map(kind => t(kind)).join(', ')});
    if (sign.kind === 'throwaway_address')
      return reports('sign.throwaway_address', {domain: sign.domain});
    if (sign.kind === 'reused_selfie') return reports('sign.reused_selfie');
    return sign.kind === 'rejoined' ? t(sign.kind) : [];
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
              {/* Whole, since a member could crop the likeness out of a card. */}
              <Photo photo={photos[at] ?? null} size="full" fit="contain" style={styles.half} />
              <Photo photo={otherPhoto} size="full" fit="contain" style={styles.half} />
            </Touchable>
          );
        })}
        {sameSelfie.map((userId, at) => (
          <Button
            key={userId}
            compact
            variant="secondary"
            label={reports('sign.sameSelfieAccount', {number: at + 1})}
            onPress={() => open('ModerationMember', {userId})}
          />
        ))}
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
