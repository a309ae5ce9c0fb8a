import CirclePause from 'lucide-react-native/icons/circle-pause';
import type {ReactNode} from 'react';
import {Banner, useToast} from '../../../components';
import {useTexts} from '../../../hooks';
import {saveProfile} from '../../profile';

export function PausedBanner(): ReactNode {
  const t = useTexts('discover');
  const toast = useToast();
  async function resume() {
    const {error} = await saveProfile({paused: false});
    if (error) toast(error.message);
  }
  const action = {label: t('resume'), onPress: resume};
  return (
    <Banner icon={CirclePause} title={t('paused')} message={t('pausedHint')} action={action} />
  );
}
