import {RECEIPT_WORDS, STATUS_TONES, type Transaction} from '@amps/core';
import {IconDisc, LedgerRow, Money, Text, type IconType} from '@components/ui';
import {MASKED_AMOUNT} from '@features/payments';
import {useLanguage} from '@i18n';
import {useAppNavigation} from '@navigation/routes';
import {formatDateTime, formatTime} from '@utils/dates';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {otherPartyOf} from '../../domain/history';

const ICONS: Record<Transaction['type'], IconType> = {
  transfer_in: ArrowDownLeft,
  transfer_out: ArrowUpRight,
  topup: Plus,
  withdrawal: Landmark,
  invoice_payment: FileText,
};
const DIRECTION_TONES = {in: 'success', out: 'danger'} as const;

interface PaymentRowProps {
  transaction: Transaction;
  /** For a row that stands under no day. */
  withDate?: boolean;
  masked?: boolean;
}

export function PaymentRow({transaction, withDate, masked}: PaymentRowProps): ReactElement {
  const navigation = useAppNavigation();
  const words = RECEIPT_WORDS[useLanguage()];
  const {id, type, action, direction, status, amountMinor, currency, note, createdAt} = transaction;
  const isCompleted = status === 'completed';
  const isOwnAccount = type === 'topup' || type === 'withdrawal';
  const [name, kind] = [otherPartyOf(transaction), words.actions[action]];
  const detail = action === 'transfer' ? note : isOwnAccount ? name : kind;
  const time = withDate ? formatDateTime(createdAt) : formatTime(createdAt);
  return (
    <LedgerRow
      testID="transaction"
      leading={
        <IconDisc
          icon={ICONS[type]}
          tone={isCompleted ? DIRECTION_TONES[direction] : 'neutral'}
          size={40}
        />
      }
      title={isOwnAccount ? kind : name}
      titleIsName={!isOwnAccount}
      amount={
        masked ? (
          <Text weight="semibold" tone="muted">
            {MASKED_AMOUNT}
          </Text>
        ) : (
          <Money
            minor={amountMinor}
            currency={currency}
            direction={direction}
            // Only money that really moved is green or red.
            tone={isCompleted ? undefined : 'muted'}
            className={status === 'failed' ? 'line-through' : ''}
          />
        )
      }
      detail={detail ? `${time} · ${detail}` : time}
      status={
        <Text
          variant="caption"
          weight={isCompleted ? 'regular' : 'semibold'}
          tone={isCompleted ? 'muted' : STATUS_TONES[status]}>
          {words.statuses[status]}
        </Text>
      }
      onPress={() => navigation.navigate('Receipt', {transactionId: id})}
    />
  );
}
