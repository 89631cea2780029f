import {railRefusal, type AccountHolder, type Destination, type Rail} from '@amps/core';
import {problemText} from '@api';
import {Button, ErrorNotice, ListRow, Notice, QueryView, Screen} from '@components/ui';
import {
  AmountEntry,
  AmountKeys,
  CurrencyChips,
  PaymentSheet,
  useWallet,
  type PaymentOrder,
  type useAmountEntry,
} from '@features/payments';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchHolder, useAccountChoices, useRail} from '../../data/queries';
import {destinationText} from '../../domain/destinations';
import {orderFor, type FundingAction} from '../../domain/orders';
import {AccountIcon, AccountSheet} from './AccountSheet';

interface FundingFormProps {
  action: FundingAction;
  currency: string;
  onCurrency: (currency: string) => void;
  amount: ReturnType<typeof useAmountEntry>;
  /** What the wallet's own rules say about the amount. */
  spending?: {hint?: string; error?: string};
}

interface Review {
  order: PaymentOrder;
  destination: Destination;
  holder: AccountHolder;
}

function railError(rail: Rail | undefined, amountMinor: number): string | undefined {
  const refusal = rail?.enabled && amountMinor > 0 ? railRefusal(rail, amountMinor) : null;
  return refusal ? problemText({...refusal, currency: rail?.currency}) : undefined;
}

/** An amount and an outside account, then the holder's name and the common payment sheet. */
export function FundingForm(props: FundingFormProps): ReactElement {
  const {action, currency, onCurrency, amount, spending} = props;
  const {t} = useTranslation('funding');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const rail = useRail(currency);
  const currencies = useWallet().data?.balances.map(balance => balance.currency) ?? [currency];
  const withdrawing = action === 'withdrawal';
  const allowBank = withdrawing && rail.data?.enabled === true && rail.data.bankPayouts;
  const choices = useAccountChoices(withdrawing, allowBank);

  const [chosen, setChosen] = useState<Destination | null>(null);
  const [choosing, setChoosing] = useState(false);
  const [tried, setTried] = useState(false);
  const [review, setReview] = useState<Review | null>(null);
  // Any sign-in can save an account by topping up from it, so money never goes to one unasked.
  const usual = choices.find(choice => !withdrawing || choice.source !== 'saved');
  const destination = chosen ?? usual?.destination ?? null;

  const nameCheck = useMutation({
    mutationFn: (terms: {destination: Destination; currency: string; amountMinor: number}) =>
      fetchHolder({currency: terms.currency, destination: terms.destination}),
    onSuccess: (holder, terms) => {
      if (holder.status === 'not_found') return;
      setReview({holder, destination: terms.destination, order: orderFor(action, terms)});
    },
  });

  // While it is being typed, 5 on the way to 50 is not yet too little.
  const amountError = spending?.error ?? (tried ? railError(rail.data, amount.minor) : undefined);

  function proceed(): void {
    setTried(true);
    if (spending?.error || railError(rail.data, amount.minor)) return;
    if (destination) nameCheck.mutate({destination, currency, amountMinor: amount.minor});
    else setChoosing(true);
  }

  const holderName = review?.holder.status === 'found' ? review.holder.name : null;
  const account = review ? destinationText(review.destination) : '';

  return (
    <Screen
      title={t(`${action}.title`)}
      footer={
        rail.data?.enabled && (
          <>
            {nameCheck.data?.status === 'not_found' && (
              <Notice tone="danger" message={t('holder.notFound')} />
            )}
            <ErrorNotice error={nameCheck.error} />
            <AmountKeys entry={amount} />
            <Button
              label={online ? tc('continue') : tc('needsConnection')}
              disabled={!online || amount.minor === 0}
              loading={nameCheck.isPending}
              onPress={proceed}
            />
          </>
        )
      }>
      <CurrencyChips currencies={currencies} value={currency} onChange={onCurrency} />
      <QueryView query={rail}>
        {({enabled}) =>
          enabled ? (
            <>
              <AmountEntry entry={amount} hint={spending?.hint} error={amountError} />
              <ListRow
                testID="funding-account"
                title={destination ? destinationText(destination) : t('chooseAccount')}
                subtitle={t(`${action}.account`)}
                leading={<AccountIcon destination={destination} />}
                chevron
                onPress={() => setChoosing(true)}
              />
            </>
          ) : (
            <Notice tone="warning" message={problemText({code: 'no_provider', currency})} />
          )
        }
      </QueryView>
      <AccountSheet
        visible={choosing}
        title={t(`${action}.account`)}
        choices={choices}
        allowBank={allowBank}
        onClose={() => setChoosing(false)}
        onChoose={next => {
          nameCheck.reset();
          setChosen(next);
          setChoosing(false);
        }}
      />
      <PaymentSheet
        order={review?.order ?? null}
        party={holderName ? {name: holderName, detail: account} : {name: account}}
        rows={[{label: t('next'), value: t(`${action}.next`)}]}
        warnings={holderName ? [] : [t('holder.unavailable')]}
        onClose={() => setReview(null)}
        onPaid={({id}) => navigation.replace('Receipt', {transactionId: id})}
      />
    </Screen>
  );
}
