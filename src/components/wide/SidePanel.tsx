import {useRef, type ReactNode} from 'react';
import {View, type ViewInstance} from 'react-native';
import {useIsWide} from '../../hooks';
import {Row} from '../layout';
import {Sheet} from '../overlays/Sheet';
import {ScrollArea} from '../ScrollArea';
import {Text} from '../Text';
import {makeStyles, PANE_WIDTH, space, TOUCH_TARGET} from '../theme';
import {Room} from './room';
import {SkipLink} from './skipLink';

interface WithSidePanelProps {
  panel: ReactNode;
  children: ReactNode;
}

/** Makes room for a `SidePanel` beside what it controls. For `<Screen wide scroll={false}>`. */
export function WithSidePanel({panel, children}: WithSidePanelProps): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const results = useRef<ViewInstance>(null);
  return (
    <View style={styles.panes}>
      {wide && <SkipLink to={results} />}
      {panel}
      <View ref={results} tabIndex={-1} style={styles.fill}>
        <Room less={wide ? PANE_WIDTH : 0}>{children}</Room>
      </View>
    </View>
  );
}

interface SidePanelProps {
  title: string;
  /** Beside the panel's title. */
  action?: ReactNode;
  /** What it needs as a sheet. */
  sheet: {visible: boolean; onClose: () => void; footer?: ReactNode};
  children: ReactNode;
}

/** Always in view from tablet width, and a sheet on a phone. */
export function SidePanel({title, action, sheet, children}: SidePanelProps): ReactNode {
  const styles = useStyles();
  if (!useIsWide()) {
    return (
      sheet.visible && (
        <Sheet title={title} {...sheet}>
          {children}
        </Sheet>
      )
    );
  }
  return (
    <View role="group" aria-label={title} style={styles.panel}>
      <ScrollArea contentContainerStyle={styles.content}>
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="name" level={2}>
            {title}
          </Text>
          {action}
        </Row>
        {children}
      </ScrollArea>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  panes: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  panel: {width: PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.divider},
  heading: {minHeight: TOUCH_TARGET, marginBottom: -space.sm},
  content: {paddingHorizontal: space.edge, paddingBottom: space.xl, gap: space.edge},
}));
