import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState, makeStyles, Screen, space, useCommonTexts} from '../../components';
import {defineTexts, useAnnouncement} from '../../hooks';

const useTexts = defineTexts('crashes', {
  heading: {en: 'Sorry', pl: 'Przepraszamy'},
  title: {en: 'Something went wrong', pl: 'Coś poszło nie tak'},
  message: {
    en: 'The fault is ours. Your profile and conversations are safe.',
    pl: 'To błąd po naszej stronie. Twój profil i rozmowy są bezpieczne.',
  },
});

interface Props {
  onRetry: () => void;
}

function Notice({onRetry, level}: Props & {level?: 1}) {
  const t = useTexts();
  const common = useCommonTexts();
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
  const t = useTexts();
  return (
    <Screen title={t('heading')}>
      <Notice {...props} />
    </Screen>
  );
}

export function AppCrashed(props: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Notice {...props} level={1} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, justifyContent: 'center', padding: space.edge},
}));
