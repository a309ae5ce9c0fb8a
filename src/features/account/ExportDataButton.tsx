import Download from 'lucide-react-native/icons/download';
import type {ReactNode} from 'react';
import {exportMe} from '#contract/account/endpoints';
import {Button, useToast} from '../../components';
import {useDownload, useTexts} from '../../hooks';

export function ExportDataButton(): ReactNode {
  const t = useTexts('account');
  const toast = useToast();
  const download = useDownload(exportMe);

  async function exportData() {
    const error = await download.run(`${t('archive')}.zip`);
    if (error) toast(error.message);
  }

  return (
    <Button
      variant="secondary"
      icon={Download}
      label={t('exportData')}
      busy={download.isRunning}
      onPress={exportData}
    />
  );
}
