import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactNode} from 'react';
import {shareDate, stopSharingDate} from '#contract/dateSafety/endpoints';
import type {DateView} from '#contract/dates/views';
import {Banner, Button, Card, Row, Section, Text, useConfirm, useToast} from '../../components';
import {useFormats, useMutation, useOnline, useTexts} from '../../hooks';
import {shareLink} from '../../services/sharing';
import {useSettle} from '../dates';
import {CheckIn} from './CheckIn';

export function TrustedPerson({date}: {date: DateView}): ReactNode {
  const t = useTexts('dateSafety');
  const toast = useToast();
  const confirm = useConfirm();
  const settle = useSettle();
  const {dayAndTime} = useFormats();
  const disabled = !useOnline();
  const sharing = useMutation(shareDate);
  const stopping = useMutation(stopSharingDate);
  const params = {id: date.id};
  const share = date.safety?.share;

  async function send(url: string) {
    const outcome = await shareLink({url, message: t('shareMessage')});
    if (outcome === 'copied' || outcome === 'unavailable') toast(t(outcome));
  }

  async function start() {
    const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
    const url = settle(await sharing.run({params, body: {timeZone}}))?.safety?.share?.url;
    if (url) await send(url);
  }

  async function stop() {
    const question = {
      title: t('stopTitle'),
      message: t('stopMessage'),
      confirmLabel: t('stop'),
      destructive: true,
    };
    if (await confirm(question)) settle(await stopping.run({params}));
  }

  return (
    <Section title={t(share ? 'shared' : 'trusted')} hint={share ? undefined : t('trustedHint')}>
      {share ? (
        <>
          {date.status === 'cancelled' && !date.safety?.checkedInAt && (
            <Banner message={t('stillOn')} />
          )}
          <CheckIn date={date} />
          <Card>
            <Text variant="label">{t('worksUntil', {when: dayAndTime(share.expiresAt)})}</Text>
            <Text variant="caption" color="muted" selectable>
              {share.url}
            </Text>
            <Row wrap>
              <Button
                compact
                variant="secondary"
                icon={Share2}
                label={t('shareAgain')}
                onPress={() => send(share.url)}
              />
              <Button
                compact
                variant="quiet"
                label={t('stop')}
                disabled={disabled}
                busy={stopping.isRunning}
                onPress={stop}
              />
            </Row>
          </Card>
        </>
      ) : (
        <Button
          icon={Share2}
          label={t('share')}
          disabled={disabled}
          busy={sharing.isRunning}
          onPress={start}
        />
      )}
    </Section>
  );
}
