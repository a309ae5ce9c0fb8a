import {useConfirm} from '../../components';
import {chat, type Thread} from '../chat';
import {useMemberName} from '../members';
import {useTexts} from './texts';

export function useClosure({partner}: Thread): Record<'close' | 'reopen', () => Promise<void>> {
  const t = useTexts();
  const confirm = useConfirm();
  const name = useMemberName()(partner);
  return {
    async close() {
      const question = {title: t('closeTitle'), message: t('closeMessage', {name})};
      if (await confirm({...question, confirmLabel: t('close')}))
        await chat.setClosed(partner.userId, true);
    },
    reopen: () => chat.setClosed(partner.userId, false),
  };
}
