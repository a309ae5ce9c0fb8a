import {use, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Column} from '../layout';
import {radius, space} from '../theme';
import {Touchable} from '../Touchable';
import {CardShapeContext} from './grid';

interface PictureCardProps {
  /** Fills a frame whose shape the list chooses. */
  picture: ReactNode;
  /** Buttons of their own. The rest of the card is one button. */
  footer?: ReactNode;
  onPress: () => void;
  testID?: string;
  children: ReactNode;
}

/** A card of a grid. In a low window its picture moves beside the words, so that all of it fits. */
export function PictureCard({picture, footer, children, ...button}: PictureCardProps): ReactNode {
  const shape = use(CardShapeContext);
  const sideways = shape === 'sideways';
  return (
    <Card flush style={styles.card}>
      {/* Reversed, so that a screen reader says the words before what is on the picture. */}
      <Touchable {...button} style={[styles.button, sideways ? styles.sideways : styles.upright]}>
        <Column style={[styles.words, sideways && styles.wordsBeside]}>{children}</Column>
        <View style={sideways ? styles.pictureBeside : {aspectRatio: shape}}>{picture}</View>
      </Touchable>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  // The card would cut a focus ring that stood outside the button.
  button: {flexGrow: 1, borderRadius: radius.card, outlineOffset: -2},
  upright: {flexDirection: 'column-reverse'},
  sideways: {flexDirection: 'row-reverse'},
  words: {flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
  wordsBeside: {flex: 1},
  pictureBeside: {
    width: 184,
    minHeight: 184,
    margin: space.md,
    marginRight: 0,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  footer: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});
