import {recordCategoryName} from '@amps/core';
import {useLanguage} from '@i18n';

export function useCategoryName(): (category: string) => string {
  const language = useLanguage();
  return category => recordCategoryName(category, language);
}
