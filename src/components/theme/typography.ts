import {StyleSheet} from 'react-native';
import {font} from './font';

/**
 * How far large text may grow. Beyond this one word of a title would not fit a narrow phone, and a
 * mark would cover the icon or photo that it stands on.
 */
export const MAX_SCALE = {display: 1.5, title: 1.5, name: 1.5, mark: 1.3};

export const typography = StyleSheet.create({
  display: font('Fraunces-SemiBold', 34, 40, MAX_SCALE.display),
  title: font('Fraunces-SemiBold', 28, 34, MAX_SCALE.title),
  name: font('Fraunces-SemiBold', 21, 27, MAX_SCALE.name),
  quote: font('Fraunces-SemiBold', 18, 23),
  heading: font('Inter-SemiBold', 17, 23),
  body: font('Inter-Regular', 16, 23),
  bodyStrong: font('Inter-SemiBold', 16, 23),
  label: font('Inter-Medium', 15, 21),
  caption: font('Inter-Regular', 14, 20),
  captionStrong: font('Inter-SemiBold', 14, 20),
  tiny: font('Inter-Medium', 12, 16),
  mark: font('Inter-Medium', 12, 16, MAX_SCALE.mark),
});

export type TextVariant = keyof typeof typography;
