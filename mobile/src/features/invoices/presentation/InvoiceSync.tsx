import {queryClient, useSocketConnect, useSocketEvent} from '@api';
import {useBusiness} from '@features/business';
import {useChatAddOn, type ChatAddOn} from '@features/chat';
import {i18n} from '@i18n';
import {useOutboxSender} from '@services/outbox';
import {BILLS_KEY, INVOICES_KEY, refreshInvoices} from '../data/cache';
import {deliverInvoice, invoiceSave} from '../data/outbox';
import {useInvoicePages} from '../data/queries';
import {InvoiceCard} from './components/InvoiceCard';

const invoiceCards: ChatAddOn = {
  kind: 'invoice',
  Card: InvoiceCard,
  preview: message => i18n.t('invoices:numbered', {number: message.body}),
};

export function InvoiceSync(): null {
  useChatAddOn(invoiceCards);
  // Refreshing after a refusal too brings in the copy that an edit conflicts with.
  useOutboxSender(invoiceSave, payload => deliverInvoice(payload).finally(refreshInvoices));
  useSocketEvent('invoice:update', refreshInvoices);
  useSocketConnect(() => {
    for (const queryKey of [INVOICES_KEY, BILLS_KEY]) {
      void queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
    }
  });
  // Keeps the newest invoices on the phone for when it is offline.
  useInvoicePages({}, Boolean(useBusiness().data));
  return null;
}
