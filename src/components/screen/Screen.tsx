import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {use, useRef, type ReactNode, type RefObject} from 'react';
import {View, type ViewInstance} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWide} from '../../hooks';
import {Footer} from '../Footer';
import {AboveKeyboard, useScreenFocus, useWindowTitle} from '../platform';
import {ScrollArea} from '../ScrollArea';
import {makeStyles, READING_WIDTH, space} from '../theme';
import {ListPaneContext} from '../wide/listPane';
import {Room} from '../wide/room';
import {Header} from './Header';
import {OfflineBanner} from './OfflineBanner';

const WIDEST = 1600;

interface ScreenProps {
  /** Also names the browser's tab. */
  title: string;
  /** One line under the title. */
  subtitle?: string;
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
  /** For a grid or panes. Other screens keep to a comfortable line length. */
  wide?: boolean;
  children: ReactNode;
}

/** What only the screen in front does, and not a list beside it. */
function InFront({title, frame}: {title: string; frame: RefObject<ViewInstance | null>}) {
  useWindowTitle(title);
  useScreenFocus(frame);
  return <OfflineBanner />;
}

/** The frame of every page: safe areas, header, offline banner, scrolling and the keyboard. */
export function Screen(props: ScreenProps): ReactNode {
  const {title, subtitle, leading, actions, header, footer, scroll = true, wide, children} = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  const pane = use(ListPaneContext);
  const isAside = pane === 'besideScreen';
  const onBack = props.onBack ?? (isPushed && !pane ? navigation.goBack : undefined);
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: pane ? 0 : insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  const frame = useRef<ViewInstance>(null);
  const maxWidth = wide ? WIDEST : READING_WIDTH;
  const column = [styles.column, {maxWidth}];
  // In a large window, a short form's button would otherwise be far below its last field.
  const footerFollows = useIsWide() && !!footer;

  return (
    <AboveKeyboard>
      <View ref={frame} style={[styles.screen, safeArea]}>
        {!isAside && <InFront title={title} frame={frame} />}
        <View style={column}>
          {header === undefined ? (
            <Header {...{title, subtitle, onBack, leading, actions}} level={isAside ? 2 : 1} />
          ) : (
            header
          )}
        </View>
        {scroll ? (
          // As wide as the window, so that a wheel or a thumb beside the column scrolls it too.
          <ScrollArea
            style={footerFollows && styles.fitted}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={[column, styles.fill]}>
            <Room most={maxWidth}>{children}</Room>
          </View>
        )}
        <View style={column}>
          <Footer>{footer}</Footer>
        </View>
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {width: '100%', alignSelf: 'center'},
  fitted: {flexGrow: 0},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    paddingBottom: space.xl,
    paddingHorizontal: space.edge,
    paddingTop: space.xs,
    gap: space.edge,
  },
}));
