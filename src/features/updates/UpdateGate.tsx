import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import {useEffect, useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {getHealth} from '#contract/system/endpoints';
import {
  Button,
  COLUMN_WIDTH,
  Column,
  EmptyState,
  makeStyles,
  space,
  useToast,
} from '../../components';
import {useAnnouncement, useForeground, useTexts} from '../../hooks';
import {reloadApp, updateApp} from '../../services/device';
import {call} from '../../services/http';
import {updateDemand} from '../../services/updates';

/** The operator may have lowered the minimum again while the member was away. */
function useAskAgain() {
  const foreground = useForeground();
  useEffect(() => {
    if (!foreground) return;
    void call(getHealth).then(({data}) => data && updateDemand.actions.changed(null));
  }, [foreground]);
}

export function UpdateNeeded({
  appStoreUrl,
  children,
}: {
  appStoreUrl?: string;
  children?: ReactNode;
}): ReactNode {
  const t = useTexts('updates');
  const styles = useStyles();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  useAnnouncement(t('title'));
  useAskAgain();

  async function update() {
    setBusy(true);
    await updateApp(appStoreUrl).catch(() => toast(t('noStore')));
    setBusy(false);
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column>
          <EmptyState icon={CircleArrowUp} level={1} title={t('title')} message={t('message')} />
          <Button label={t(reloadApp ? 'reload' : 'openStore')} busy={busy} onPress={update} />
          {children}
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

/** Stands in for the whole app while the server finds it too old. Nothing stored is touched. */
export function UpdateGate({children}: {children: ReactNode}): ReactNode {
  const demand = updateDemand.useValue(state => state);
  return demand ? <UpdateNeeded {...demand} /> : children;
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    padding: space.edge,
  },
}));
