import {useAmountEntry, useSpendingCheck} from '@features/payments';
import type {ScreenProps} from '@navigation/routes';
import {useUser} from '@store/session';
import {useState, type ReactElement} from 'react';
import {FundingForm} from '../components/FundingForm';

export function WithdrawScreen({route}: ScreenProps<'Withdraw'>): ReactElement {
  const {defaultCurrency} = useUser();
  const [currency, setCurrency] = useState(route.params?.currency ?? defaultCurrency);
  const amount = useAmountEntry(currency);
  const spending = useSpendingCheck('withdrawals', currency, amount.minor);
  return (
    <FundingForm
      action="withdrawal"
      currency={currency}
      onCurrency={setCurrency}
      amount={amount}
      spending={spending}
    />
  );
}
