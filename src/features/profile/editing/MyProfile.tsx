import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ageOn, warsawDate} from '#contract/common/calendar';
import {withCaptions} from '#contract/profile/content';
import {
  Banner,
  RowGroup,
  Screen,
  ScrollArea,
  Section,
  SegmentedTabs,
  space,
} from '../../../components';
import {useSay, useTexts, useTownName} from '../../../hooks';
import {serverNow} from '../../../services/clock';
import {MemberHeading, ProfileView, useActivity} from '../../members';
import {ConsentBanner} from '../ConsentCard';
import {PrivacySwitches, ProfileSwitch} from '../PrivacySwitches';
import {ReviewBanner} from '../ReviewBanner';
import {useProfile} from '../../auth';
import {NextStep} from './NextStep';
import {Overview} from './Overview';

/** The approved version, or until there is one, the version that awaits approval. */
function Preview() {
  const t = useTexts('profileEditing');
  const say = useSay();
  const townName = useTownName();
  const profile = useProfile();
  const {approved, hideAge, hideLastActive, verified} = profile;
  const shown = approved ?? profile;
  const today = warsawDate(serverNow());
  const activity = useActivity({gender: shown.gender, lastActiveOn: hideLastActive ? null : today});
  const photos = profile.photos.filter(({reviewStatus}) =>
    approved ? reviewStatus === 'approved' : reviewStatus !== 'rejected',
  );
  const member = {
    displayName: shown.displayName,
    age: hideAge ? null : ageOn(shown.birthDate, today),
    verified,
  };
  const goal = say(`catalogue:goalPhrases.${shown.goal}`);
  return (
    <ProfileView
      photos={withCaptions(photos, shown.captions)}
      profile={shown}
      notice={!approved && <Banner message={t('notVisible')} />}
      heading={
        <MemberHeading
          level={2}
          member={member}
          facts={[townName(shown.city), shown.occupation, goal, activity]}
        />
      }
    />
  );
}

export function MyProfile(): ReactNode {
  const t = useTexts('profileEditing');
  const [view, setView] = useState<'mine' | 'preview'>('mine');
  const views = (['mine', 'preview'] as const).map(value => ({value, label: t(value)}));
  return (
    <Screen title={t('title')} scroll={false} wide={view === 'preview'}>
      <View style={styles.tabs}>
        <SegmentedTabs options={views} value={view} onChange={setView} />
      </View>
      {view === 'preview' ? (
        <Preview />
      ) : (
        <ScrollArea contentContainerStyle={styles.mine}>
          <ReviewBanner />
          <ConsentBanner />
          <NextStep />
          <Overview />
          <RowGroup>
            <ProfileSwitch name="openToFriendship" />
          </RowGroup>
          <Section title={t('privacy')}>
            <PrivacySwitches />
          </Section>
        </ScrollArea>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: space.edge, paddingTop: space.xs, paddingBottom: space.md},
  mine: {padding: space.edge, paddingTop: space.xs, gap: space.edge},
});
