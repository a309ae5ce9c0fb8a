import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTexts} from '../../../hooks';
import {Button} from '../../Button';
import {space} from '../../theme';
import type {SkipLinkComponent} from './types';

export const SkipLink: SkipLinkComponent = ({to}) => {
  const t = useTexts('common');
  const [focused, setFocused] = useState(false);
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, !focused && styles.unseen]}
    >
      <Button compact label={t('skipToResults')} onPress={() => to.current?.focus()} />
    </View>
  );
};

const styles = StyleSheet.create({
  link: {position: 'absolute', top: 0, left: space.md, zIndex: 1},
  unseen: {opacity: 0, pointerEvents: 'none'},
});
