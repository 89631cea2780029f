import type {HistoryFilter} from '@amps/core';
import {SearchBar} from '@components/filters';
import {Button, EmptyState, Screen} from '@components/ui';
import {useUser} from '@store/session';
import {useDebounced} from '@utils/useDebounced';
import Download from 'lucide-react-native/icons/download';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHistory} from '../../data/history';
import {HistoryList} from '../components/HistoryList';
import {HistoryFilters, StatementSheet} from '../components/HistorySheets';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation('wallet');
  const {handle} = useUser();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [sheet, setSheet] = useState<'filter' | 'statement'>();
  const search = useDebounced(text.trim()) || undefined;
  const history = useHistory({...filter, q: search});
  const total = [filter.type, filter.currency, filter.from ?? filter.to].filter(Boolean).length;
  const close = (): void => setSheet(undefined);

  function clear(): void {
    setText('');
    setFilter({});
  }

  return (
    <Screen title={t('history.title')} scroll={false} padded={false}>
      <View className="gap-2 px-5 py-2">
        <SearchBar label={t('history.search')} value={text} onChange={setText} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant={total ? 'primary' : 'secondary'}
            size="pill"
            icon={ListFilter}
            label={total ? t('history.filtersOn', {total}) : t('history.filters')}
            onPress={() => setSheet('filter')}
          />
          <Button
            variant="secondary"
            size="pill"
            icon={Download}
            label={t('statement.title')}
            onPress={() => setSheet('statement')}
          />
        </View>
      </View>
      <HistoryList
        query={history}
        empty={
          search || total ? (
            <EmptyState
              icon={SearchX}
              title={t('history.noMatch')}
              message={t('history.noMatchHint')}
              action={{label: t('history.clear'), onPress: clear}}
            />
          ) : (
            <EmptyState
              icon={ReceiptText}
              title={t('history.empty')}
              message={t('history.emptyHint', {handle})}
            />
          )
        }
      />
      <HistoryFilters
        visible={sheet === 'filter'}
        filter={filter}
        onChange={setFilter}
        onClose={close}
      />
      <StatementSheet visible={sheet === 'statement'} filter={filter} onClose={close} />
    </Screen>
  );
}
