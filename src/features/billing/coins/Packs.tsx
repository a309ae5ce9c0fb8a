import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {PACK_COINS, PACK_IDS} from '#contract/billing/products';
import {makeStyles, radius, Row, space, Text, Touchable, useColors} from '../../../components';
import {useOnline, useTexts} from '../../../hooks';
import type {Prices} from '../../../services/purchases/types';
import {useCheckout} from '../purchases/checkout';
import {debtFor, useDebts} from '../purchases/owed';
import {useBuy} from '../purchases/useBuy';

export function Packs({prices}: {prices: Prices}): ReactNode {
  const t = useTexts('coins');
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  const purchases = useTexts('purchases');
  const buy = useBuy();
  const debts = useDebts();
  const {step, productId} = useCheckout();
  return (
    <Row wrap align="stretch">
      {PACK_IDS.map(packId => {
        const price = prices[packId]?.display;
        if (!price) return null;
        const count = PACK_COINS[packId];
        const debt = debtFor(packId, debts);
        const busy = step !== 'idle' && productId === packId;
        return (
          <Touchable
            key={packId}
            accessibilityHint={t('opensStore')}
            aria-busy={busy}
            disabled={!online || debt?.kind === 'delayed'}
            onPress={() => buy(packId)}
            style={styles.pack}
          >
            <Text variant="title">{count}</Text>
            <Text variant="caption" color="muted">
              {t('unit')}
            </Text>
            <Row style={styles.price}>
              {busy ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : (
                <Text variant="captionStrong" color="accent">
                  {debt ? purchases('ordered') : price}
                </Text>
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  pack: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  price: {
    marginTop: space.sm,
    minWidth: 76,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
