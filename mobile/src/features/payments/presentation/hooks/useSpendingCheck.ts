import {problemText} from '@api';
import {useMoneyText} from '@components/ui';
import {useTranslation} from 'react-i18next';
import {useBalanceText} from '../../data/balanceVisibility';
import {useWallet} from '../../data/wallet';
import {spendingRefusal, type Counter} from '../../domain/spending';

const FEW_LEFT = 2;

/** The balance and limits, shown before they bite, and the one that an amount would break. */
export function useSpendingCheck(
  counter: Counter,
  currency: string,
  amountMinor: number,
): {hint?: string; error?: string} {
  const {t} = useTranslation('payments');
  const moneyText = useMoneyText();
  const balanceText = useBalanceText();
  const wallet = useWallet().data;
  if (!wallet) return {};

  const balance = wallet.balances.find(candidate => candidate.currency === currency);
  const {left} = wallet[counter];
  const hint = [
    t('amount.available', {amount: balanceText(balance?.availableMinor ?? 0, currency)}),
    balance && t('amount.limit', {amount: moneyText(balance.limitMinor, currency)}),
    left <= FEW_LEFT && t('amount.left', {count: left}),
  ];
  const refusal = spendingRefusal(wallet, counter, {currency, amountMinor});
  return {
    hint: hint.filter(Boolean).join(' · '),
    error: refusal ? problemText(refusal) : undefined,
  };
}
