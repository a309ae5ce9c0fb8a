import {StyleSheet} from 'react-native';
import {font} from './font';

export const typography = StyleSheet.create({
  display: font('Fraunces-SemiBold', 34, 40),
  title: font('Fraunces-SemiBold', 28, 34),
  name: font('Fraunces-SemiBold', 21, 27),
  heading: font('Inter-SemiBold', 17, 23),
  body: font('Inter-Regular', 16, 23),
  bodyStrong: font('Inter-SemiBold', 16, 23),
  label: font('Inter-Medium', 15, 21),
  caption: font('Inter-Regular', 14, 20),
  captionStrong: font('Inter-SemiBold', 14, 20),
  tiny: font('Inter-Medium', 12, 16),
});

export type TextVariant = keyof typeof typography;
