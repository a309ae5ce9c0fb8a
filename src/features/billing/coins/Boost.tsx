import Rocket from 'lucide-react-native/icons/rocket';
import {useRef, useState, type ReactNode} from 'react';
import {spendOnBoost} from '#contract/billing/endpoints';
import {coinErrors} from '#contract/billing/errors';
import {BOOST_KM, BOOST_MS, COIN_COSTS} from '#contract/billing/rules';
import {MINUTE_MS} from '#contract/common/calendar';
import {
  Button,
  Card,
  Column,
  FieldError,
  Icon,
  ProgressBar,
  Row,
  Text,
  useConfirm,
} from '../../../components';
import {useMutation, useNow, useOnline, useSay, useTexts} from '../../../hooks';
import {randomId} from '../../../services/ids';
import {useMe} from '../../auth';

const cost = COIN_COSTS.boost;

function BoostButton() {
  const t = useTexts('coins');
  const say = useSay();
  const confirm = useConfirm();
  const online = useOnline();
  const {coins} = useMe();
  const spend = useMutation(spendOnBoost);
  const [refusal, setRefusal] = useState<{message: string; atCoins: number}>();
  // Kept until a boost succeeds, so that trying again after a timeout cannot charge twice.
  const clientId = useRef<string>(undefined);

  async function boost() {
    if (coins < cost)
      return setRefusal({message: say(coinErrors.insufficient_coins), atCoins: coins});
    setRefusal(undefined);
    const question = {
      title: t('boostQuestion'),
      message: t('boostCost', {cost}),
      confirmLabel: t('boostConfirm'),
    };
    if (!(await confirm(question))) return;

    clientId.current ??= randomId();
    const {error} = await spend.run({body: {clientId: clientId.current, reason: 'boost'}});
    if (error) setRefusal({message: error.message, atCoins: coins});
    else clientId.current = undefined;
  }

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        compact
        label={t('boostFor', {cost})}
        busy={spend.isRunning}
        disabled={!online}
        onPress={boost}
      />
      {refusal?.atCoins === coins && <FieldError message={refusal.message} />}
    </Column>
  );
}

export function Boost({until}: {until: string | null}): ReactNode {
  const t = useTexts('coins');
  const now = useNow();
  const {profile} = useMe();
  const isHidden = profile?.paused || profile?.incognito;
  const msLeft = until ? Math.min(BOOST_MS, Date.parse(until) - now.getTime()) : 0;
  const running = msLeft > 0;
  const timeLeft = t('minutesLeft', {count: Math.ceil(msLeft / MINUTE_MS)});
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Icon icon={Rocket} color={running ? 'shared' : 'accent'} />
        <Column gap="xs" grow>
          <Text variant="bodyStrong" level={3}>
            {t(running ? 'boosted' : 'boostTitle')}
          </Text>
          <Text variant="caption" color="muted">
            {running ? timeLeft : t('boostHint', {km: BOOST_KM})}
          </Text>
          {running && isHidden && <Text variant="caption">{t('boostUnseen')}</Text>}
        </Column>
      </Row>
      {running ? (
        <ProgressBar share={msLeft / BOOST_MS} label={timeLeft} color="shared" />
      ) : (
        <BoostButton />
      )}
    </Card>
  );
}
