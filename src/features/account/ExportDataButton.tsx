import Download from 'lucide-react-native/icons/download';
import {useState, type ReactNode} from 'react';
import {exportMe} from '#contract/account/endpoints';
import {Button, useToast} from '../../components';
import {download} from '../../services/http';
import {useTexts} from './texts';

export function ExportDataButton(): ReactNode {
  const t = useTexts();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function exportData() {
    setBusy(true);
    const error = await download('my-data.zip', exportMe).finally(() => setBusy(false));
    if (error) toast(error.message);
  }

  return (
    <Button
      variant="secondary"
      icon={Download}
      label={t('exportData')}
      busy={busy}
      onPress={exportData}
    />
  );
}
