import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ageOn, warsawDate} from '#contract/common/calendar';
import {PHOTO_ASPECT} from '#contract/photos/limits';
import {Banner, radius, RowGroup, Screen, Section, SegmentedTabs} from '../../../components';
import {useSay, useTexts, useTownName} from '../../../hooks';
import {serverNow} from '../../../services/clock';
import {PhotoCarousel, ProfileContent, MemberHeading, useActivity} from '../../members';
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
  return (
    <>
      {!approved && <Banner message={t('notVisible')} />}
      <View style={styles.photos}>
        <PhotoCarousel photos={photos} />
      </View>
      <MemberHeading
        level={2}
        member={{
          displayName: shown.displayName,
          age: hideAge ? null : ageOn(shown.birthDate, today),
          verified,
        }}
        facts={[townName(shown.city), say(`catalogue:goalPhrases.${shown.goal}`), activity]}
      />
      <ProfileContent profile={shown} />
    </>
  );
}

export function MyProfile(): ReactNode {
  const t = useTexts('profileEditing');
  const [view, setView] = useState<'mine' | 'preview'>('mine');
  const views = (['mine', 'preview'] as const).map(value => ({value, label: t(value)}));
  return (
    <Screen title={t('title')}>
      <SegmentedTabs options={views} value={view} onChange={setView} />
      {view === 'preview' ? (
        <Preview />
      ) : (
        <>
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
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: {aspectRatio: PHOTO_ASPECT, borderRadius: radius.card, overflow: 'hidden'},
});
