import {Button, ErrorNotice, toast} from '@components/ui';
import {PersonPicker, useCustomerSearch} from '@features/business';
import {useOnline} from '@services/connectivity';
import {newId} from '@services/ids';
import {useMutation} from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queueInvoice} from '../../data/outbox';
import {queuedSend, type ShownInvoice} from '../../domain/queued';

export function SendButtons({shown}: {shown: ShownInvoice}): ReactElement {
  const {t} = useTranslation('invoices');
  const online = useOnline();
  const {invoice, unsent} = shown;
  const {customers} = useCustomerSearch();
  const linkedUserId =
    invoice.customerUserId ?? customers.find(({id}) => id === invoice.customerId)?.userId;
  const [picking, setPicking] = useState(false);
  const send = useMutation({
    mutationFn: (userId?: string) =>
      queueInvoice(
        queuedSend(shown, userId === undefined ? undefined : {clientId: newId(), userId}),
      ),
    onSuccess: (_, userId) => userId && toast(t('actions.sendingByChat')),
  });
  const unnumbered = invoice.status === 'draft' && !unsent?.payload.send;
  return (
    <>
      <ErrorNotice error={send.error} />
      {unnumbered && (
        <Button
          icon={Send}
          label={t('actions.send')}
          disabled={send.isPending}
          onPress={() => send.mutate(undefined)}
        />
      )}
      <Button
        icon={MessageCircle}
        variant={unnumbered ? 'secondary' : 'primary'}
        label={t('actions.sendByChat')}
        disabled={
          send.isPending || unsent?.payload.chat !== undefined || (!online && !linkedUserId)
        }
        onPress={() => (linkedUserId ? send.mutate(linkedUserId) : setPicking(true))}
      />
      <PersonPicker
        visible={picking}
        title={t('actions.sendByChat')}
        onClose={() => setPicking(false)}
        onPick={person => {
          setPicking(false);
          send.mutate(person.id);
        }}
      />
    </>
  );
}
