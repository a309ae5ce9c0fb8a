import {defineTexts} from '../hooks';

export const useCommonTexts = defineTexts('common', {
  back: {en: 'Back', pl: 'Wstecz'},
  cancel: {en: 'Cancel', pl: 'Anuluj'},
  close: {en: 'Close', pl: 'Zamknij'},
  done: {en: 'Done', pl: 'Gotowe'},
  save: {en: 'Save', pl: 'Zapisz'},
  retry: {en: 'Try again', pl: 'Spróbuj ponownie'},
  refresh: {en: 'Refresh', pl: 'Odśwież'},
  loading: {en: 'Loading', pl: 'Wczytywanie'},
  choose: {en: 'Choose', pl: 'Wybierz'},
  optional: {en: 'Optional', pl: 'Opcjonalnie'},
  notNow: {en: 'Not now', pl: 'Nie teraz'},
  offline: {en: 'Offline', pl: 'Offline'},
  offlineHint: {en: 'Reconnecting automatically', pl: 'Połączymy się automatycznie'},
  notSaved: {en: 'This needs a connection', pl: 'Potrzebne jest połączenie'},
  notSavedHint: {
    en: 'It will load as soon as you are back online.',
    pl: 'Wczytamy to, gdy tylko wróci internet.',
  },
  failed: {en: 'This did not load', pl: 'Nie udało się wczytać'},
  decrease: {en: 'Decrease: {{label}}', pl: 'Zmniejsz: {{label}}'},
  increase: {en: 'Increase: {{label}}', pl: 'Zwiększ: {{label}}'},
  discardTitle: {en: 'Discard your changes?', pl: 'Odrzucić zmiany?'},
  discardMessage: {en: 'They have not been saved.', pl: 'Nie zostały jeszcze zapisane.'},
  discard: {en: 'Discard', pl: 'Odrzuć'},
  keepEditing: {en: 'Keep editing', pl: 'Edytuj dalej'},
});
