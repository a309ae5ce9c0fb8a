import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {PLAN_MONTHS, type PlanId} from '#contract/billing/products';
import {
  Column,
  Icon,
  makeStyles,
  radius,
  Row,
  space,
  Tag,
  Text,
  Touchable,
} from '../../../components';
import {useLanguage, useTexts} from '../../../hooks';
import type {Price} from '../../../services/purchases/types';

interface PlanOptionProps {
  planId: PlanId;
  price: Price;
  selected: boolean;
  /** The member is subscribed to this one. */
  current: boolean;
  onSelect: () => void;
}

export function PlanOption({
  planId,
  price,
  selected,
  current,
  onSelect,
}: PlanOptionProps): ReactNode {
  const t = useTexts('premium');
  const styles = useStyles();
  const language = useLanguage();
  const months = PLAN_MONTHS[planId];
  const {amount, currency} = price;
  const monthly =
    months > 1 && amount
      ? new Intl.NumberFormat(language, {style: 'currency', currency}).format(amount / months)
      : null;

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onSelect}
      style={[styles.option, selected && styles.selected]}
    >
      <Icon icon={selected ? CircleCheck : Circle} color={selected ? 'accent' : 'fieldBorder'} />
      <Row grow wrap justify="space-between">
        <Column gap="none" style={styles.shrink}>
          <Row wrap>
            <Text variant="bodyStrong">{t('months', {count: months})}</Text>
            {current && <Tag label={t('yourPlan')} tone="shared" />}
          </Row>
          {monthly && (
            <Text variant="caption" color="muted">
              {t('perMonth', {price: monthly})}
            </Text>
          )}
        </Column>
        <Text variant="bodyStrong">{price.display}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}`},
  shrink: {flexShrink: 1},
}));
