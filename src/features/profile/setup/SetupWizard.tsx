import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TRIAL_DAYS} from '#contract/billing/rules';
import {VIEW_FIELDS} from '#contract/catalogue/ids';
import {
  BackButton,
  bind,
  Column,
  IconButton,
  makeStyles,
  radius,
  Row,
  Screen,
  space,
  Text,
  useHardwareBack,
} from '../../../components';
import {useAnnouncement, useNavigate, useTexts} from '../../../hooks';
import {PhotoGrid} from '../../photos';
import {
  AboutFields,
  AnswerFields,
  BioField,
  ConsentField,
  SeekingFields,
  TasteFields,
} from '../form/fields';
import {PromptFields} from '../form/PromptFields';
import {SubmitBar} from '../form/SubmitBar';
import {useMe} from '../../auth';
import {STEPS, useWizard} from './useWizard';

function StepHeader({step, onBack}: {step: number; onBack: (() => void) | null}) {
  const t = useTexts('setup');
  const styles = useStyles();
  const {open} = useNavigate();
  return (
    <Column gap="xs" style={styles.header}>
      <Row justify="space-between">
        <View style={styles.corner}>
          {onBack ? (
            <BackButton onPress={onBack} />
          ) : (
            <IconButton
              icon={Settings}
              label={t('settings')}
              color="muted"
              onPress={() => open('Settings')}
            />
          )}
        </View>
        <Text variant="caption" color="muted">
          {t('step', {number: step + 1, total: STEPS.length})}
        </Text>
      </Row>
      <Row aria-hidden>
        {STEPS.map(({name}, index) => (
          <View key={name} style={[styles.segment, index <= step && styles.reached]} />
        ))}
      </Row>
    </Column>
  );
}

export function SetupWizard(): ReactNode {
  const t = useTexts('setup');
  const {back} = useNavigate();
  const {role} = useMe();
  const {form, uploads, step, stepBack} = useWizard();
  const {name} = STEPS[step] ?? STEPS[0];
  // A moderator comes here from the queue. For anyone else this is the first screen.
  const leave = role === 'moderator' ? back : null;

  useHardwareBack(step > 0 ? stepBack : null);
  useAnnouncement(t(name));

  return (
    <Screen
      // Each step starts at its top, and with the focus on its title.
      key={name}
      title={t(name)}
      header={<StepHeader step={step} onBack={step > 0 ? stepBack : leave} />}
      footer={
        <SubmitBar
          form={form}
          uploads={uploads}
          label={t(name === 'photos' ? 'submit' : 'continue')}
          worksOffline={name !== 'photos'}
        />
      }
    >
      <Text variant="title" level={1}>
        {t(name)}
      </Text>
      {name === 'about' && <AboutFields form={form} />}
      {name === 'seeking' && (
        <>
          <SeekingFields form={form} />
          <ConsentField form={form} />
          <AnswerFields form={form} fields={VIEW_FIELDS} />
        </>
      )}
      {name === 'tastes' && <TasteFields form={form} />}
      {name === 'photos' && (
        <>
          <PhotoGrid uploads={uploads} {...bind(form, 'photos')} />
          <PromptFields form={form} justOne />
          <BioField form={form} />
          <Text variant="caption" color="muted">
            {t('whatNext', {days: TRIAL_DAYS})}
          </Text>
        </>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  header: {paddingHorizontal: space.edge, paddingTop: space.sm, paddingBottom: space.md},
  corner: {marginLeft: -space.md},
  segment: {flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.divider},
  reached: {backgroundColor: colors.accent},
}));
