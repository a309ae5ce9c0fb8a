import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState, makeStyles, Screen, space} from '../../components';
import {useAnnouncement, useTexts} from '../../hooks';

interface Props {
  onRetry: () => void;
}

function Apology({onRetry, level}: Props & {level?: 1}) {
  const t = useTexts('crashes');
  const common = useTexts('common');
  useAnnouncement(t('title'));
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('title')}
      level={level}
      message={t('message')}
      action={{label: common('retry'), onPress: onRetry}}
    />
  );
}

export function PageCrashed(props: Props): ReactNode {
  const t = useTexts('crashes');
  return (
    <Screen title={t('heading')}>
      <Apology {...props} />
    </Screen>
  );
}

export function AppCrashed(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Apology {...props} level={1} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, justifyContent: 'center', padding: space.edge},
}));
