import Heart from 'lucide-react-native/icons/heart';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Gender} from '#contract/catalogue/ids';
import type {LikedPart} from '#contract/likes/views';
import {Column, Icon, Photo, radius, Row, Text} from '../../components';
import {useSay, useTexts} from '../../hooks';
import {useProfile} from '../auth';

/** A photo, answer or value from the profile of someone of this gender. */
export function PartView({part, gender}: {part: LikedPart; gender: Gender}): ReactNode {
  const say = useSay(gender);
  switch (part.kind) {
    case 'photo':
      return <Photo photo={part.photo} size="card" style={styles.photo} />;
    case 'value':
      return <Text variant="bodyStrong">{say(`catalogue:value.${part.value}`)}</Text>;
    case 'prompt':
      return (
        <Column gap="none">
          <Text variant="caption" color="muted">
            {say(`catalogue:prompt.${part.prompt}`)}…
          </Text>
          <Text variant="bodyStrong">{part.answer}</Text>
        </Column>
      );
  }
}

/** "Jan likes your answer", and that answer. */
export function WhatTheyLike({name, about}: {name: string; about: LikedPart | null}): ReactNode {
  const t = useTexts('likes');
  const {gender} = useProfile();
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Icon icon={Heart} size={16} color="accent" filled />
        <Text variant="captionStrong" color="accent" style={styles.lead}>
          {t(`likesYour.${about?.kind ?? 'profile'}`, {name})}
        </Text>
      </Row>
      {about && <PartView part={about} gender={gender} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: {width: 72, height: 90, borderRadius: radius.control},
  lead: {flexShrink: 1},
});
