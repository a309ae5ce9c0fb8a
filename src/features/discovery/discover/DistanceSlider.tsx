import type {ReactNode} from 'react';
import {DISTANCE_KM} from '#contract/profile/limits';
import {Slider} from '../../../components';
import {useTexts} from '../../../hooks';

export const USUAL_DISTANCE_KM = 50;

export function DistanceSlider(props: {value: number; onChange: (km: number) => void}): ReactNode {
  const t = useTexts('discover');
  return (
    <Slider
      {...props}
      {...DISTANCE_KM}
      step={10}
      label={t('distance')}
      describe={km => t('km', {km})}
    />
  );
}
