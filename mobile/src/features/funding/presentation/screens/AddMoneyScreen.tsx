import {useAmountEntry} from '@features/payments';
import type {ScreenProps} from '@navigation/routes';
import {useUser} from '@store/session';
import {useState, type ReactElement} from 'react';
import {FundingForm} from '../components/FundingForm';

export function AddMoneyScreen({route}: ScreenProps<'AddMoney'>): ReactElement {
  const {defaultCurrency} = useUser();
  const [currency, setCurrency] = useState(route.params?.currency ?? defaultCurrency);
  const amount = useAmountEntry(currency);
  return (
    <FundingForm action="topup" currency={currency} onCurrency={setCurrency} amount={amount} />
  );
}
