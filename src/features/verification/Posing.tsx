import {Image} from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sendSelfie, type Pose} from '#contract/verification/endpoints';
import {
  Banner,
  Button,
  Column,
  Icon,
  makeStyles,
  radius,
  Screen,
  Text,
  useToast,
} from '../../components';
import {useFormats, useMutation, useOnline, useSay, useSettingsAction, useTexts} from '../../hooks';
import {forgetPicked, pickPhotos, type PickedPhoto} from '../../services/photoPicker';
import {useDrawPose} from './useDrawPose';

const FRAME_WIDTH = 220;

export function Posing({
  id,
  pose,
  expiresAt,
}: {
  id: string;
  pose: Pose;
  expiresAt: string;
}): ReactNode {
  const t = useTexts('verification');
  const say = useSay();
  const styles = useStyles();
  const formats = useFormats();
  const toast = useToast();
  const online = useOnline();
  const settings = useSettingsAction();
  const {draw, isDrawing} = useDrawPose();
  const upload = useMutation(sendSelfie);
  const [selfie, setSelfie] = useState<PickedPhoto>();
  const [problem, setProblem] = useState<'denied' | 'unavailable'>();
  // Once it is sent, taken again or left behind.
  useEffect(() => selfie && (() => forgetPicked(selfie)), [selfie]);

  async function take() {
    const result = await pickPhotos('camera');
    setProblem(
      result.status === 'denied' || result.status === 'unavailable' ? result.status : undefined,
    );
    if (result.status === 'picked') setSelfie(result.photos[0]);
  }

  async function send({file}: PickedPhoto) {
    const {error} = await upload.run({params: {id}}, {file});
    if (error) toast(error.message);
  }

  const footer = selfie ? (
    <>
      <Button
        label={t('send')}
        busy={upload.isRunning}
        disabled={!online}
        onPress={() => send(selfie)}
      />
      <Button variant="quiet" label={t('retake')} onPress={take} />
    </>
  ) : (
    <>
      <Button icon={Camera} label={t('take')} onPress={take} />
      <Button variant="quiet" label={t('redraw')} busy={isDrawing} onPress={() => draw(true)} />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {problem && (
        <Banner
          tone="danger"
          message={t(problem)}
          action={problem === 'denied' ? settings : undefined}
        />
      )}
      <Column gap="sm" align="center">
        <Text variant="captionStrong" color="accent">
          {t('yourPose')}
        </Text>
        <Text variant="title" level={2} center>
          {say(`verification:pose.${pose}`)}
        </Text>
        <Text color="muted" center>
          {t('poseHint', {time: formats.time(expiresAt)})}
        </Text>
      </Column>
      <View style={styles.frame}>
        {selfie ? (
          <Image
            source={{uri: selfie.uri}}
            accessibilityLabel={t('preview')}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon icon={UserRound} size={88} color="accent" />
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    width: FRAME_WIDTH,
    aspectRatio: 4 / 5,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderTopLeftRadius: FRAME_WIDTH / 2,
    borderTopRightRadius: FRAME_WIDTH / 2,
    backgroundColor: colors.accentFill,
  },
}));
