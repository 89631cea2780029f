import type {LabelledValue} from '@amps/core';
import {Avatar, DetailRow, IconDisc, LargeFigure, Notice, Text, useMoneyText} from '@components/ui';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBalanceText} from '../../data/balanceVisibility';
import {useOpenPayments} from '../../data/intents';
import {useWallet} from '../../data/wallet';
import type {PaymentOrder} from '../../domain/order';
import {isOutcome} from '../../domain/progress';

export interface ReviewDetails {
  party?: {name: string; detail?: string; photoUrl?: string | null};
  rows?: LabelledValue[];
  warnings?: string[];
}

function StripRow({label, value}: LabelledValue): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="label" weight="regular" tone="on-hero-muted">
        {label}
      </Text>
      <Text variant="label" tone="on-hero" tabular>
        {value}
      </Text>
    </View>
  );
}

function SummaryStrip({order}: {order: PaymentOrder}): ReactElement {
  const {t} = useTranslation('payments');
  const moneyText = useMoneyText();
  const balanceText = useBalanceText();
  const {action, amountMinor, currency} = order;
  const balances = useWallet().data?.balances;
  const available = balances?.find(balance => balance.currency === currency)?.availableMinor ?? 0;
  const after = action === 'topup' ? available + amountMinor : available - amountMinor;
  return (
    <View className="gap-1 rounded-card bg-hero p-4">
      <View className="mb-1 flex-row items-center gap-3">
        <View className="flex-1">
          <LargeFigure text={moneyText(amountMinor, currency)} tone="on-hero" />
        </View>
        <Text variant="overline" tone="on-hero-muted">
          {currency}
        </Text>
      </View>
      <StripRow label={t('review.fee')} value={t('review.noFee')} />
      {balances && (
        <StripRow
          label={t('review.balanceAfter')}
          value={after < 0 ? t('review.notEnough') : balanceText(after, currency)}
        />
      )}
    </View>
  );
}

/** Who, how much, and anything that should give her pause. */
export function PaymentReview(props: ReviewDetails & {order: PaymentOrder}): ReactElement {
  const {order, party = {name: order.partyName}, rows = [], warnings = []} = props;
  const {t} = useTranslation('payments');
  const hasUnknown = useOpenPayments(payments =>
    payments.some(({progress}) => progress.state !== 'sending' && !isOutcome(progress)),
  );
  const isAccount = order.action === 'topup' || order.action === 'withdrawal';
  return (
    <>
      <View className="flex-row items-center gap-3">
        {isAccount ? (
          <IconDisc icon={order.target.startsWith('bank') ? Landmark : Smartphone} size={48} />
        ) : (
          <Avatar name={party.name} photoUrl={party.photoUrl} size={48} />
        )}
        <View className="flex-1">
          <Text weight="semibold">{party.name}</Text>
          {party.detail ? (
            <Text variant="label" weight="regular" tone="muted">
              {party.detail}
            </Text>
          ) : null}
        </View>
      </View>
      <SummaryStrip order={order} />
      {[...(hasUnknown ? [t('review.otherUnknown')] : []), ...warnings].map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {rows.length > 0 && (
        <View>
          {rows.map(row => (
            <DetailRow key={row.label} {...row} />
          ))}
        </View>
      )}
    </>
  );
}
