import {receiptHtml, type ReceiptInput} from '@amps/core';
import {errorText} from '@api';
import {Button, toast} from '@components/ui';
import {ReturnSheet} from '@features/payments';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {printing} from '@services/printing';
import {useMutation} from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const PILL = {variant: 'secondary', size: 'pill', className: 'max-w-full grow'} as const;

export function ReceiptActions(input: ReceiptInput): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const online = useOnline();
  const {receipt} = input;
  const {action, direction, counterpartyId, relatedId, amountMinor, currency} = receipt;
  const [isReturning, setReturning] = useState(false);
  const pdf = useMutation({
    mutationFn: () =>
      printing.sharePdf({html: receiptHtml(input), name: `amps-${receipt.reference}`}),
    onError: error => toast(errorText(error), 'danger'),
  });
  const isMyTransfer = action === 'transfer' && direction === 'out';
  const undoesAnother = action === 'return' || action === 'reversal';
  return (
    <View className="flex-row flex-wrap gap-2 py-1">
      {isMyTransfer && counterpartyId && (
        <Button
          {...PILL}
          icon={Repeat}
          label={t('receipt.sendAgain')}
          disabled={!online}
          onPress={() =>
            navigation.replace('Send', {
              recipientId: counterpartyId,
              amount: {amountMinor, currency},
            })
          }
        />
      )}
      <Button
        {...PILL}
        icon={FileDown}
        label="PDF"
        aria-label={t('receipt.pdf')}
        loading={pdf.isPending}
        onPress={pdf.mutate}
      />
      {receipt.returnable && (
        <Button
          {...PILL}
          icon={Undo}
          label={t('receipt.return')}
          disabled={!online}
          onPress={() => setReturning(true)}
        />
      )}
      {undoesAnother && relatedId && (
        <Button
          {...PILL}
          label={t('receipt.original')}
          onPress={() => navigation.push('Receipt', {transactionId: relatedId})}
        />
      )}
      <ReturnSheet payment={isReturning ? receipt : null} onClose={() => setReturning(false)} />
    </View>
  );
}
