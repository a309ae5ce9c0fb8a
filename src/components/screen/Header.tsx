import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTexts} from '../../hooks';
import {IconButton} from '../Button';
import {Row} from '../layout';
import {Text} from '../Text';
import {space} from '../theme';

interface BackButtonProps {
  onPress?: () => void;
  variant?: 'plain' | 'raised';
}

export function BackButton({onPress, variant}: BackButtonProps): ReactNode {
  const t = useTexts('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('back')}
      variant={variant}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Without it this is a first screen, and its title is large. */
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
  /** 2 beside another screen. */
  level?: 1 | 2;
}

export function Header({
  title,
  subtitle,
  onBack,
  leading,
  actions,
  level = 1,
}: HeaderProps): ReactNode {
  return (
    <Row wrap={!onBack} style={[styles.header, onBack && styles.withBack]}>
      {onBack && <BackButton onPress={onBack} />}
      {leading}
      <View style={onBack ? styles.title : styles.largeTitle}>
        <Text
          variant={onBack ? 'name' : 'title'}
          level={level}
          numberOfLines={leading ? 2 : undefined}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    alignContent: 'center',
    paddingHorizontal: space.edge,
    paddingVertical: 10,
  },
  withBack: {paddingLeft: space.sm, paddingRight: space.md},
  title: {flex: 1},
  largeTitle: {flexGrow: 1, maxWidth: '100%'},
});
