import {useConfirm, useToast} from '../../../components';
import {useTexts} from '../../../hooks';
import {useAskAboutDates} from '../../dates';
import {chat} from '../store';
import type {ThreadSummary} from '../state/thread';
import {useMemberName} from '../../members';

export function useClosure({
  partner,
  conversation,
}: ThreadSummary): Record<'close' | 'reopen', () => Promise<void>> {
  const t = useTexts('chat');
  const confirm = useConfirm();
  const toast = useToast();
  const name = useMemberName()(partner);

  const askAboutDates = useAskAboutDates(conversation?.id);

  async function setClosed(closed: boolean) {
    const error = await chat.setClosed(partner.userId, closed);
    if (error) toast(error.message);
  }

  return {
    async close() {
      const question = {title: t('closeTitle'), message: t('closeMessage', {name})};
      if (!(await confirm({...question, confirmLabel: t('close')}))) return;
      if (await askAboutDates()) await setClosed(true);
    },
    reopen: () => setClosed(false),
  };
}
