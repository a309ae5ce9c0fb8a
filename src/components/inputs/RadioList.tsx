import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../Icon';
import {Card, Divider} from '../layout';
import {Text} from '../Text';
import {space, TOUCH_TARGET} from '../theme';
import {Touchable} from '../Touchable';
import type {Option, RadioGroupProps} from './choices';
import {Field} from './Field';

interface RadioListProps<Value> extends RadioGroupProps<Value> {
  options: readonly (Option<Value> & {hint?: string; detail?: ReactNode})[];
}

/** One of several options that are too long for chips, as rows. */
export function RadioList<Value extends string>(props: RadioListProps<Value>): ReactNode {
  const {options, value: chosen, onChange, ...field} = props;
  return (
    <Field {...field}>
      <Card flush role="radiogroup" aria-label={field.label}>
        {options.map(({value, label, hint, detail}, index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={value === chosen}
              onPress={() => onChange(value)}
              style={styles.row}
            >
              <Icon
                icon={value === chosen ? CircleDot : Circle}
                color={value === chosen ? 'accent' : 'fieldBorder'}
              />
              <View style={styles.texts}>
                <Text variant={value === chosen ? 'bodyStrong' : 'body'}>{label}</Text>
                {!!hint && (
                  <Text variant="caption" color="muted">
                    {hint}
                  </Text>
                )}
              </View>
              {detail}
            </Touchable>
          </Fragment>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: {flex: 1},
});
