import {RECEIPT_WORDS, STATUS_TONES, type Transaction} from '@amps/core';
import {IconDisc, Money, Text, type IconType} from '@components/ui';
import {useLanguage} from '@i18n';
import {useAppNavigation} from '@navigation/routes';
import {formatDateTime, formatTime} from '@utils/dates';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {otherPartyOf} from '../../domain/history';

const ICONS: Record<Transaction['type'], IconType> = {
  transfer_in: ArrowDownLeft,
  transfer_out: ArrowUpRight,
  topup: Plus,
  withdrawal: Landmark,
  invoice_payment: FileText,
};
const DIRECTION_TONES = {in: 'success', out: 'danger'} as const;

interface TransactionRowProps {
  transaction: Transaction;
  /** For a row that stands under no day. */
  withDate?: boolean;
}

export function TransactionRow({transaction, withDate}: TransactionRowProps): ReactElement {
  const navigation = useAppNavigation();
  const words = RECEIPT_WORDS[useLanguage()];
  const {id, type, action, direction, status, amountMinor, currency, note, createdAt} = transaction;
  const isCompleted = status === 'completed';
  const isOwnAccount = type === 'topup' || type === 'withdrawal';
  const [name, kind] = [otherPartyOf(transaction), words.actions[action]];
  const detail = action === 'transfer' ? note : isOwnAccount ? name : kind;
  const time = withDate ? formatDateTime(createdAt) : formatTime(createdAt);
  return (
    <Pressable
      role="button"
      testID="transaction"
      onPress={() => navigation.navigate('Receipt', {transactionId: id})}
      className="flex-row items-center gap-3 rounded-card border border-line bg-card p-3 active:bg-sunken">
      <IconDisc
        icon={ICONS[type]}
        tone={isCompleted ? DIRECTION_TONES[direction] : 'neutral'}
        size={40}
      />
      <View className="flex-1 gap-0.5">
        {/* The name gives way first, and with large text the amount takes a line of its own. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" numberOfLines={1} className="grow basis-20">
            {isOwnAccount ? kind : name}
          </Text>
          <Money
            minor={amountMinor}
            currency={currency}
            direction={direction}
            // Only money that really moved is green or red.
            tone={isCompleted ? undefined : 'muted'}
            className={`max-w-full ${status === 'failed' ? 'line-through' : ''}`}
          />
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" numberOfLines={withDate ? 2 : 1} className="flex-1">
            {detail ? `${time} · ${detail}` : time}
          </Text>
          <Text
            variant="caption"
            weight={isCompleted ? 'regular' : 'semibold'}
            tone={isCompleted ? 'muted' : STATUS_TONES[status]}>
            {words.statuses[status]}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
