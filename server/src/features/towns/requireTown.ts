import {invalidField} from '../../services/refusal.ts';
import {townById, type Town} from './index.ts';

export function requireTown(cityId: string): Town {
  const town = townById(cityId);
  if (town) return town;
  throw invalidField('cityId', {
    en: 'Choose a town from the list.',
    pl: 'Wybierz miejscowość z listy.',
  });
}
