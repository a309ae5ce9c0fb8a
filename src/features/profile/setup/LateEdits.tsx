import {useEffect, useEffectEvent} from 'react';
import {useToast} from '../../../components';
import {useOnline, useTexts} from '../../../hooks';
import {useProfile} from '../../auth';
import {saveProfile} from '../saveProfile';
import {editsSince} from './editsSince';
import {progress} from './progress';

/** The wizard's answer was lost, and the member edited on. Those edits join the profile it made. */
export function LateEdits(): null {
  const t = useTexts('setup');
  const toast = useToast();
  const online = useOnline();
  const profile = useProfile();
  const sent = progress.useValue(state => state.sent);

  const save = useEffectEvent(async () => {
    const {changes, isWhole} = editsSince(profile, progress.get().draft);
    const isEdited = Object.keys(changes).length > 0;
    const {error} = isEdited ? await saveProfile(changes) : {error: undefined};
    if (error && (error.status === 0 || error.unconfirmed)) return;
    progress.actions.finished();
    if (error || !isWhole) toast(t('lateEditsUnsaved'));
    else if (isEdited) toast(t('lateEditsSaved'));
  });
  useEffect(() => void (sent && online && save()), [sent, online]);
  return null;
}
