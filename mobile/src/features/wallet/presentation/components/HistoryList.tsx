import {QueryList, Text} from '@components/ui';
import {useBalanceVisibility} from '@features/payments';
import {formatDay} from '@utils/dates';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {HistoryQuery} from '../../data/history';
import {historyLines, type HistoryLine} from '../../domain/history';
import {PaymentRow} from './PaymentRow';

interface HistoryListProps {
  query: HistoryQuery;
  header?: ReactElement;
  empty: ReactElement;
  /** Replaces the list's own refresh, where the header has data too. */
  onRefresh?: () => unknown;
}

export function HistoryList({query, onRefresh, ...props}: HistoryListProps): ReactElement {
  const {t} = useTranslation('wallet');
  const {items} = query;
  const {hidden} = useBalanceVisibility();
  const lines = useMemo(() => historyLines(items), [items]);

  function renderLine(line: HistoryLine): ReactElement {
    if (line.kind === 'transaction')
      return <PaymentRow transaction={line.transaction} masked={hidden} />;
    return (
      <Text variant="overline" className="pt-1">
        {line.kind === 'day' ? formatDay(line.key) : t('history.inProgress')}
      </Text>
    );
  }

  return (
    <QueryList
      {...props}
      query={{...query, refetch: onRefresh ?? query.refetch}}
      items={lines}
      keyOf={line => line.key}
      typeOf={line => line.kind}
      renderItem={renderLine}
    />
  );
}
