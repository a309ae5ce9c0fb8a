import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useState, type ReactNode} from 'react';
import {type SelfieReason} from '#contract/moderation/reasons';
import {RETENTION_DAYS} from '#contract/moderation/retention';
import {Banner, Button, Checkbox, EmptyState, ListRow, RowGroup, Screen} from '../../components';
import {useOnline, useSay, useTexts} from '../../hooks';
import {useDrawPose} from './useDrawPose';

export function Introduction({lastRefusal}: {lastRefusal: SelfieReason | null}): ReactNode {
  const t = useTexts('verification');
  const say = useSay();
  const online = useOnline();
  const {draw, isDrawing} = useDrawPose();
  const [faceOnly, setFaceOnly] = useState(false);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('start')}
          busy={isDrawing}
          disabled={!online}
          onPress={() => draw(faceOnly)}
        />
      }
    >
      {lastRefusal && (
        <Banner
          title={t('lastRefusal')}
          message={say(`moderation:decisionReason.${lastRefusal}`)}
        />
      )}
      <EmptyState icon={BadgeCheck} title={t('introTitle')} message={t('introMessage')} />
      <RowGroup>
        <ListRow icon={Camera} title={t('stepPose')} />
        <ListRow icon={UserRoundCheck} title={t('stepCompare')} />
        <ListRow icon={Trash} title={t('stepDelete', {days: RETENTION_DAYS.selfieHashes})} />
      </RowGroup>
      <Checkbox
        label={t('faceOnly')}
        hint={t('faceOnlyHint')}
        value={faceOnly}
        onChange={setFaceOnly}
      />
    </Screen>
  );
}
