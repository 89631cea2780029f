import {
  RECORD_CATEGORIES,
  recordKindSchema,
  type RecordFilter,
  type RecordTotals,
} from '@amps/core';
import {Chips, DateRange} from '@components/filters';
import {Button, Section, Sheet} from '@components/ui';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCategoryName} from '../useCategoryName';

interface RecordFiltersProps {
  visible: boolean;
  filter: RecordFilter;
  /** The categories in use, which may include some that the editor does not offer. */
  used: RecordTotals['categories'];
  onChange: (filter: RecordFilter) => void;
  onClose: () => void;
}

export function RecordFilters({
  visible,
  filter,
  used,
  onChange,
  onClose,
}: RecordFiltersProps): ReactElement {
  const {t} = useTranslation('records');
  const {t: tc} = useTranslation();
  const categoryName = useCategoryName();
  const kinds = filter.kind ? [filter.kind] : recordKindSchema.options;
  const categories = new Set<string>([
    ...kinds.flatMap(kind => RECORD_CATEGORIES[kind]),
    ...used.filter(({kind}) => kinds.includes(kind)).map(({category}) => category),
  ]);
  return (
    <Sheet
      visible={visible}
      title={t('filter')}
      onClose={onClose}
      footer={<Button label={tc('done')} onPress={onClose} />}>
      <DateRange value={filter} onChange={range => onChange({...filter, ...range})} />
      <Section title={t('category')}>
        <Chips<string | undefined>
          label={t('category')}
          options={[
            {value: undefined, label: tc('all')},
            ...[...categories].map(value => ({value, label: categoryName(value)})),
          ]}
          value={filter.category}
          onChange={category => onChange({...filter, category})}
        />
      </Section>
    </Sheet>
  );
}
