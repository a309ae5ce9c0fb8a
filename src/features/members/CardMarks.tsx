import Baby from 'lucide-react-native/icons/baby';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactNode} from 'react';
import type {MemberCard} from '#contract/members/views';
import {Row, Tag} from '../../components';
import {useTexts} from '../../hooks';

/** What the viewer would want to know before she answers a card. */
export function CardMarks({card}: {card: MemberCard}): ReactNode {
  const t = useTexts('members');
  const {childrenClash, resting, wroteTo} = card;
  if (!childrenClash && !resting && !wroteTo) return null;
  return (
    <Row wrap>
      {childrenClash && (
        <Tag label={t(`childrenClash.${childrenClash}`)} tone="notice" icon={Baby} />
      )}
      {resting && <Tag label={t('resting')} tone="neutral" icon={Moon} />}
      {wroteTo && <Tag label={t('wroteTo')} tone="neutral" icon={MessageCircle} />}
    </Row>
  );
}
