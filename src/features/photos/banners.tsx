import type {ReactNode} from 'react';
import {photoErrors} from '#contract/photos/endpoints';
import {Banner, FieldError} from '../../components';
import {useSettingsAction, useTexts} from '../../hooks';
import type {PhotoSource} from '../../services/photoPicker';
import {FILE_GONE, type Upload} from './useUploads';

export interface PickerProblem {
  source: PhotoSource;
  status: 'denied' | 'unavailable';
}

export function PickerBanner({source, status}: PickerProblem): ReactNode {
  const t = useTexts('photos');
  const action = useSettingsAction();
  if (status === 'unavailable') return <FieldError message={t(`${source}Unavailable`)} />;

  return (
    <Banner tone="danger" title={t(`${source}Denied`)} message={t('deniedHint')} action={action} />
  );
}

export function UploadFailure({
  upload: {error},
  number,
  onRetry,
}: {
  upload: Upload;
  number: number;
  onRetry: () => void;
}): ReactNode {
  const t = useTexts('photos');
  const common = useTexts('common');
  if (!error) return null;
  // Sending the same file again helps only when the file was not the problem.
  const action =
    error.code in photoErrors || error.code === FILE_GONE
      ? undefined
      : {label: common('retry'), onPress: onRetry};
  return (
    <Banner tone="danger" title={t('notSent', {number})} message={error.message} action={action} />
  );
}
