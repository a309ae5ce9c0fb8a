import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {use, useRef, type ReactNode} from 'react';
import {View, type ViewInstance} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Footer} from '../Footer';
import {AboveKeyboard, useScreenFocus, useWindowTitle} from '../platform';
import {ScrollArea} from '../ScrollArea';
import {COLUMN_WIDTH, makeStyles, space} from '../theme';
import {Header} from './Header';
import {OfflineBanner} from './OfflineBanner';

interface ScreenProps {
  /** Also names the browser's tab. */
  title: string;
  /** Beside the title: something before it, and buttons after it. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Replaces the standard header. With null, the content supplies the level 1 heading. */
  header?: ReactNode;
  onBack?: () => void;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as `PagedList`. It then gets no padding. */
  scroll?: boolean;
  /** Uses the whole of a wide window. */
  wide?: boolean;
  children: ReactNode;
}

/** The frame of every page: safe areas, header, offline banner, scrolling and the keyboard. */
export function Screen(props: ScreenProps): ReactNode {
  const {title, leading, actions, header, footer, scroll = true, wide, children} = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  const onBack = props.onBack ?? (isPushed ? navigation.goBack : undefined);
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  const frame = useRef<ViewInstance>(null);
  useWindowTitle(title);
  useScreenFocus(frame);

  return (
    <AboveKeyboard>
      <View ref={frame} style={[styles.screen, safeArea]}>
        <OfflineBanner />
        <View style={[styles.column, !wide && styles.narrow]}>
          {header === undefined ? <Header {...{title, onBack, leading, actions}} /> : header}
          {scroll ? (
            <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          <Footer>{footer}</Footer>
        </View>
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {flex: 1, width: '100%', alignSelf: 'center'},
  narrow: {maxWidth: COLUMN_WIDTH},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    paddingBottom: space.xl,
    paddingHorizontal: space.edge,
    paddingTop: space.xs,
    gap: space.edge,
  },
}));
