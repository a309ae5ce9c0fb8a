import {changeConversation} from '#contract/chat/endpoints';
import {useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call} from '../../services/http';

const CHANGES = {
  archive: {archived: true},
  unarchive: {archived: false},
  mute: {muted: true},
  unmute: {muted: false},
};

/** Archives or mutes a conversation, or undoes either, and says how it went. */
export function useTidy(): (id: string, change: keyof typeof CHANGES) => Promise<boolean> {
  const t = useTexts('requests');
  const toast = useToast();
  return async (id, change) => {
    const {error} = await call(changeConversation, {params: {id}, body: CHANGES[change]});
    toast(error?.message ?? t(`done.${change}`));
    return !error;
  };
}
