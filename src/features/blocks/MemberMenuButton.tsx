import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactNode} from 'react';
import type {MemberCard} from '#contract/members/views';
import {IconButton} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {useMemberMenu} from './useMemberMenu';

export function MemberMenuButton(member: Pick<MemberCard, 'userId' | 'displayName'>): ReactNode {
  const t = useTexts('blocks');
  const {back} = useNavigate();
  const openMenu = useMemberMenu({...member, onBlocked: back});
  return <IconButton icon={Ellipsis} variant="raised" label={t('more')} onPress={openMenu} />;
}
