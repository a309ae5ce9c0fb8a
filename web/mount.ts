import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {currentLanguage, i18n} from '../src/services/i18n';
import {signOutTogether} from './signOutTogether';

function declareLanguage() {
  document.documentElement.lang = currentLanguage();
}

/** react-native-web presses only buttons with the space bar; other controls need it as much. */
function pressWithSpace(event: KeyboardEvent) {
  const {key, target} = event;
  const controls = 'div:is([role=checkbox], [role=radio], [role=switch], [role=tab])';
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(controls)) return;
  event.preventDefault();
  target.click();
}

export function mount(app: ReactNode): void {
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);
  document.addEventListener('keydown', pressWithSpace);
  signOutTogether();
  createRoot(document.getElementById('root')!).render(app);
}
