import {receiptHtml, type ReceiptInput} from '@amps/core';
import {Button, ErrorNotice, Text} from '@components/ui';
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

export function ReceiptActions(input: ReceiptInput): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const online = useOnline();
  const {receipt} = input;
  const {action, direction, status, counterpartyId, relatedId, amountMinor, currency} = receipt;
  const [isReturning, setReturning] = useState(false);
  const pdf = useMutation({
    mutationFn: () =>
      printing.sharePdf({html: receiptHtml(input), name: `amps-${receipt.reference}`}),
  });
  const isMyTransfer = action === 'transfer' && direction === 'out';
  const undoesAnother = action === 'return' || action === 'reversal';
  return (
    <View className="gap-2">
      {isMyTransfer && counterpartyId && (
        <Button
          variant="secondary"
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
        variant="secondary"
        icon={FileDown}
        label={t('receipt.pdf')}
        loading={pdf.isPending}
        onPress={pdf.mutate}
      />
      <ErrorNotice error={pdf.error} />
      {receipt.returnable && (
        <Button
          variant="secondary"
          icon={Undo}
          label={t('receipt.return')}
          disabled={!online}
          onPress={() => setReturning(true)}
        />
      )}
      {undoesAnother && relatedId && (
        <Button
          variant="ghost"
          label={t('receipt.original')}
          onPress={() => navigation.push('Receipt', {transactionId: relatedId})}
        />
      )}
      {isMyTransfer && status === 'completed' && (
        <Text variant="caption" className="text-center">
          {t('receipt.wrongPerson')}
        </Text>
      )}
      <ReturnSheet payment={isReturning ? receipt : null} onClose={() => setReturning(false)} />
    </View>
  );
}
