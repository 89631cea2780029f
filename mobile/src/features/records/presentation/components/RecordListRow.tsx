import {IconDisc, LedgerRow, Money, StatusPill} from '@components/ui';
import {formatDate} from '@utils/dates';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecordRow} from '../../domain/changes';
import {useCategoryName} from '../useCategoryName';

function Status({row: {queued, base, content}}: {row: RecordRow}): ReactElement | null {
  const {t} = useTranslation('records');
  if (queued?.state === 'pending') return <StatusPill tone="warning" label={t('status.waiting')} />;
  if (queued) {
    const conflict = queued.problem?.code === 'version_conflict';
    return <StatusPill tone="danger" label={t(conflict ? 'status.conflict' : 'status.notSaved')} />;
  }
  if (base?.invoiceId) return <StatusPill tone="accent" label={t('status.invoice')} />;
  return content.receiptId ? <StatusPill tone="neutral" label={t('status.receipt')} /> : null;
}

export function RecordListRow({row, onPress}: {row: RecordRow; onPress: () => void}): ReactElement {
  const categoryName = useCategoryName();
  const {kind, category, amountMinor, currency, date, note} = row.content;
  const income = kind === 'income';
  return (
    <LedgerRow
      testID="record"
      title={categoryName(category)}
      detail={[formatDate(date), note].filter(Boolean).join(' · ')}
      leading={
        <IconDisc
          icon={income ? ArrowDownLeft : ArrowUpRight}
          tone={income ? 'success' : 'danger'}
          size={40}
        />
      }
      amount={<Money minor={amountMinor} currency={currency} direction={income ? 'in' : 'out'} />}
      status={<Status row={row} />}
      onPress={onPress}
    />
  );
}
