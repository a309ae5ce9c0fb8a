import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gem from 'lucide-react-native/icons/gem';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {OwnProfile} from '#contract/profile/views';
import {
  Badge,
  Card,
  Column,
  Icon,
  ListRow,
  Photo,
  Row,
  RowGroup,
  Screen,
  Tag,
  Text,
} from '../../../components';
import {useNavigate, useTexts, useTownName} from '../../../hooks';
import {useFriendRequestCount} from '../../friends';
import {useUnreadNotices} from '../../moderationNotices';
import {useMe} from '../../auth';

function ProfileCard({profile}: {profile: OwnProfile}) {
  const t = useTexts('me');
  const townName = useTownName();
  const {open} = useNavigate();
  const {reviewStatus, paused, verified} = profile;
  return (
    <Card onPress={() => open('MyProfile')}>
      <Row gap="lg">
        <Photo photo={profile.photos[0] ?? null} size="thumb" style={styles.portrait} />
        <Column gap="xs" grow>
          <Text variant="name">{profile.displayName}</Text>
          <Text variant="caption" color="muted">
            {t('myProfile')} · {townName(profile.city)}
          </Text>
          <Row wrap gap="xs">
            {reviewStatus !== 'approved' && (
              <Tag
                label={t(reviewStatus)}
                tone={reviewStatus === 'rejected' ? 'danger' : 'notice'}
              />
            )}
            {paused && <Tag label={t('paused')} />}
            {verified && <Tag label={t('verified')} tone="shared" icon={BadgeCheck} />}
          </Row>
        </Column>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Row>
    </Card>
  );
}

export function MeMenu(): ReactNode {
  const t = useTexts('me');
  const {open} = useNavigate();
  const {profile, role} = useMe();
  const notices = useUnreadNotices();
  const requests = useFriendRequestCount();
  return (
    <Screen title={t('title')}>
      {profile && <ProfileCard profile={profile} />}
      {role === 'moderator' && (
        <RowGroup>
          <ListRow icon={ShieldCheck} title={t('moderation')} onPress={() => open('Moderation')} />
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon={UsersRound}
          title={t('friends')}
          detail={<Badge count={requests} />}
          onPress={() => open('Friends')}
        />
        <ListRow
          icon={UserRoundSearch}
          title={t('findFriends')}
          onPress={() => open('FindFriends')}
        />
        <ListRow icon={Star} title={t('favourites')} onPress={() => open('Favourites')} />
      </RowGroup>
      <RowGroup>
        <ListRow icon={MessagesSquare} title={t('questions')} onPress={() => open('Questions')} />
        <ListRow icon={ListChecks} title={t('dealBreakers')} onPress={() => open('DealBreakers')} />
        {!profile?.verified && (
          <ListRow
            icon={BadgeCheck}
            title={t('verification')}
            onPress={() => open('Verification')}
          />
        )}
        <ListRow icon={Gem} title={t('premium')} onPress={() => open('Premium')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Bell}
          title={t('notices')}
          detail={<Badge count={notices} />}
          onPress={() => open('Notices')}
        />
        <ListRow icon={Settings} title={t('settings')} onPress={() => open('Settings')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: {
    width: 68,
    height: 84,
    borderRadius: 10,
    borderTopLeftRadius: 34,
    borderTopRightRadius: 34,
  },
});
