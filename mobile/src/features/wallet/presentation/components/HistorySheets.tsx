import {transactionTypeSchema, type HistoryFilter, type StatementQuery} from '@amps/core';
import {Chips, DateRange} from '@components/filters';
import {Button, ErrorNotice, Sheet, Text} from '@components/ui';
import {CurrencyChips, useWallet} from '@features/payments';
import {useOnline} from '@services/connectivity';
import {useUser} from '@store/session';
import {useMutation} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shareStatement} from '../../data/history';

interface SheetProps {
  visible: boolean;
  filter: HistoryFilter;
  onClose: () => void;
}

function useCurrencies(): string[] {
  return useWallet().data?.balances.map(balance => balance.currency) ?? [];
}

/** The list behind the sheet follows each choice at once. */
export function HistoryFilters(
  props: SheetProps & {onChange: (filter: HistoryFilter) => void},
): ReactElement {
  const {filter, onChange, ...sheet} = props;
  const {t} = useTranslation('wallet');
  const {t: tc} = useTranslation();
  const currencies = useCurrencies();
  const all = {value: undefined, label: tc('all')};
  const types = transactionTypeSchema.options.map(value => ({value, label: t(`types.${value}`)}));
  return (
    <Sheet
      {...sheet}
      title={t('history.filters')}
      footer={<Button label={t('history.apply')} onPress={sheet.onClose} />}>
      <Text variant="label">{t('history.type')}</Text>
      <Chips<HistoryFilter['type']>
        label={t('history.type')}
        options={[all, ...types]}
        value={filter.type}
        onChange={type => onChange({...filter, type})}
      />
      {currencies.length > 1 && (
        <>
          <Text variant="label">{t('history.currency')}</Text>
          <Chips<string | undefined>
            label={t('history.currency')}
            options={[all, ...currencies.map(value => ({value, label: value}))]}
            value={filter.currency}
            onChange={currency => onChange({...filter, currency} as HistoryFilter)}
          />
        </>
      )}
      <DateRange value={filter} onChange={range => onChange({...filter, ...range})} />
    </Sheet>
  );
}

/** Starts from the history's own currency and dates. */
export function StatementSheet({filter, ...sheet}: SheetProps): ReactElement {
  const {t} = useTranslation('wallet');
  const online = useOnline();
  const currencies = useCurrencies();
  const {defaultCurrency} = useUser();
  const [changes, setChanges] = useState<{currency?: string; from?: string; to?: string}>({});
  const {currency = defaultCurrency, from, to} = {...filter, ...changes};
  const sharing = useMutation({mutationFn: shareStatement, onSuccess: sheet.onClose});
  return (
    <Sheet
      {...sheet}
      title={t('statement.title')}
      onHidden={() => {
        setChanges({});
        sharing.reset();
      }}
      footer={
        <Button
          icon={Download}
          label={t('statement.download')}
          loading={sharing.isPending}
          disabled={!online}
          onPress={() => sharing.mutate({currency, from, to} as StatementQuery)}
        />
      }>
      <ErrorNotice error={sharing.error} />
      <Text variant="label" weight="regular" tone="muted">
        {t('statement.hint')}
      </Text>
      <CurrencyChips
        currencies={currencies}
        value={currency}
        onChange={chosen => setChanges({...changes, currency: chosen})}
      />
      <DateRange value={{from, to}} onChange={range => setChanges({...changes, ...range})} />
    </Sheet>
  );
}
