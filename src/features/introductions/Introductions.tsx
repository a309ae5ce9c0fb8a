import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {listIntroductions} from '#contract/introductions/endpoints';
import {Section, space} from '../../components';
import {useQuery, useTexts} from '../../hooks';
import {IntroductionSheet} from './IntroductionSheet';
import {IntroductionTile} from './IntroductionTile';

/** A strip above Discover's list. With nobody to introduce, it takes no room. */
export function Introductions(): ReactNode {
  const t = useTexts('introductions');
  const introductions = useQuery(listIntroductions, {}, {keep: 1}).data?.items ?? [];
  const [openId, setOpenId] = useState<string>();
  if (introductions.length === 0) return null;

  const opened = introductions.find(({member}) => member.userId === openId);
  return (
    <Section title={t('title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {introductions.map(introduction => (
          <IntroductionTile
            key={introduction.member.userId}
            introduction={introduction}
            onPress={() => setOpenId(introduction.member.userId)}
          />
        ))}
      </ScrollView>
      {opened && <IntroductionSheet introduction={opened} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}

const styles = StyleSheet.create({strip: {flexGrow: 1, gap: space.sm}});
