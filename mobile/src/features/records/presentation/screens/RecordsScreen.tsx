import type {RecordFilter, RecordKind} from '@amps/core';
import {errorText} from '@api';
import {Chips} from '@components/filters';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  QueryList,
  Screen,
  Sheet,
  toast,
} from '@components/ui';
import type {ScreenProps} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useOutboxItems} from '@services/outbox';
import {useMutation} from '@tanstack/react-query';
import {formatDate} from '@utils/dates';
import Download from 'lucide-react-native/icons/download';
import ListFilter from 'lucide-react-native/icons/list-filter';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {recordChanges} from '../../data/outbox';
import {exportRecords, useRecordList, useRecordTotals} from '../../data/queries';
import {
  matchesFilter,
  needsAttention,
  visibleRows,
  type QueuedChange,
  type RecordRow,
} from '../../domain/changes';
import {RecordFilters} from '../components/RecordFilters';
import {RecordListRow} from '../components/RecordListRow';
import {TotalsHero} from '../components/TotalsHero';
import {UnsentChange} from '../components/UnsentChange';
import {useCategoryName} from '../useCategoryName';

export function RecordsScreen({navigation}: ScreenProps<'Records'>): ReactElement {
  const {t} = useTranslation('records');
  const {t: tc} = useTranslation();
  const categoryName = useCategoryName();
  const online = useOnline();
  const [filter, setFilter] = useState<RecordFilter>({});
  const [filtering, setFiltering] = useState(false);
  const [stuck, setStuck] = useState<QueuedChange | null>(null);

  const filtered = useRecordList(filter);
  const everything = useRecordList({});
  const totals = useRecordTotals(filter);
  const usedCategories = useRecordTotals({}).data?.categories ?? [];
  const queue = useOutboxItems(recordChanges);
  const csv = useMutation({
    mutationFn: exportRecords,
    onError: error => toast(errorText(error), 'danger'),
  });

  const filteringOnPhone = !online && !filtered.data;
  const list = filteringOnPhone ? everything : filtered;
  const entries = filteringOnPhone
    ? list.items.filter(entry => matchesFilter(entry, filter))
    : list.items;

  const {kind, category, from, to} = filter;
  const narrowedBy = [
    category && categoryName(category),
    from && t('from', {date: formatDate(from)}),
    to && t('to', {date: formatDate(to)}),
  ].filter(Boolean);

  function add(): void {
    navigation.navigate('RecordEditor', {kind});
  }

  function open(row: RecordRow): void {
    if (needsAttention(row)) setStuck(row.queued);
    else navigation.navigate('RecordEditor', {clientId: row.clientId});
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      padded={false}
      actions={
        <>
          <IconButton icon={ListFilter} label={t('filter')} onPress={() => setFiltering(true)} />
          <IconButton
            icon={Download}
            label={t('export')}
            disabled={!online || csv.isPending}
            onPress={() => csv.mutate(filter)}
          />
        </>
      }
      footer={<Button label={t('add')} icon={Plus} onPress={add} />}>
      <QueryList
        query={{...list, refetch: () => Promise.all([list.refetch(), totals.refetch()])}}
        items={visibleRows(entries, queue, filter)}
        keyOf={row => row.clientId}
        renderItem={row => <RecordListRow row={row} onPress={() => open(row)} />}
        header={
          <>
            {totals.data && <TotalsHero totals={totals.data} unsent={queue.length} />}
            <Chips<RecordKind | undefined>
              label={t('kind')}
              options={[
                {value: undefined, label: tc('all')},
                {value: 'income', label: t('totals.income')},
                {value: 'expense', label: t('totals.expenses')},
              ]}
              value={kind}
              onChange={next => setFilter({from, to, kind: next})}
            />
            {narrowedBy.length > 0 && (
              <Notice
                icon={ListFilter}
                message={narrowedBy.join(' · ')}
                action={{label: t('clearFilter'), onPress: () => setFilter({kind})}}
              />
            )}
            {filteringOnPhone && everything.hasNextPage && (
              <Notice tone="warning" message={t('partial')} />
            )}
          </>
        }
        empty={
          kind || narrowedBy.length > 0 ? (
            <EmptyState icon={ListFilter} title={t('noMatch')} message={t('noMatchHint')} />
          ) : (
            <EmptyState icon={NotebookText} title={t('empty')} message={t('emptyHint')} />
          )
        }
      />
      <RecordFilters
        visible={filtering}
        filter={filter}
        used={usedCategories}
        onChange={setFilter}
        onClose={() => setFiltering(false)}
      />
      <Sheet visible={stuck !== null} title={t('unsent.title')} onClose={() => setStuck(null)}>
        {stuck && (
          <UnsentChange
            item={stuck}
            onDecided={() => setStuck(null)}
            onEdit={() => {
              setStuck(null);
              navigation.navigate('RecordEditor', {clientId: stuck.payload.clientId});
            }}
          />
        )}
      </Sheet>
    </Screen>
  );
}
