import type {Language} from '#contract/common/wording';
import {chooseLanguage, loadLanguage} from '../../src/services/i18n';

export async function speak(language: Language): Promise<void> {
  chooseLanguage(language);
  await loadLanguage();
}
