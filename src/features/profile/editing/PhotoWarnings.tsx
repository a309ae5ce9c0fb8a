import type {ReactNode} from 'react';
import {Banner} from '../../../components';
import {useTexts} from '../../../hooks';
import {useProfile} from '../../auth';

/** What saving would cost, if these were the only photos. */
export function PhotoWarnings({photos}: {photos: {id: string}[]}): ReactNode {
  const t = useTexts('profileEditing');
  const profile = useProfile();
  const kept = profile.photos.filter(({id}) => photos.some(photo => photo.id === id));
  const losesEvery = (matters: (photo: (typeof kept)[number]) => unknown) =>
    profile.photos.some(matters) && !kept.some(matters);
  return (
    <>
      {profile.approved && losesEvery(photo => photo.reviewStatus === 'approved') && (
        <Banner message={t('noPhotoLeft')} />
      )}
      {profile.verified && losesEvery(photo => photo.vouchedFor) && (
        <Banner message={t('badgeWillGo')} />
      )}
    </>
  );
}
