import {RECORD_CATEGORIES} from '@amps/core';
import {useTranslation} from 'react-i18next';

const KNOWN = [...RECORD_CATEGORIES.income, ...RECORD_CATEGORIES.expense];

/** Our own categories are translated. Any other is shown as it was written. */
export function useCategoryName(): (category: string) => string {
  const {t} = useTranslation('records');
  return category => {
    const known = KNOWN.find(key => key === category.toLowerCase());
    return known ? t(`categories.${known}`) : category;
  };
}
