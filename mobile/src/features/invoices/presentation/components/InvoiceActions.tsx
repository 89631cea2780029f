import {invoiceHtml, invoiceRefusal, type Business, type Invoice} from '@amps/core';
import {api, useSandbox} from '@api';
import {Button, confirm, ErrorNotice, Text} from '@components/ui';
import {photoDataUri} from '@features/media';
import {useLanguage, useLocale} from '@i18n';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {outbox} from '@services/outbox';
import {printing} from '@services/printing';
import {useMutation} from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {cacheInvoice, forgetInvoice, refreshInvoices} from '../../data/cache';
import type {ShownInvoice} from '../../domain/queued';

export function InvoiceActions({
  business,
  shown,
}: {
  business: Business;
  shown: ShownInvoice;
}): ReactElement {
  const {t} = useTranslation('invoices');
  const {t: tc} = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const locale = useLocale();
  const sandbox = useSandbox();
  const online = useOnline();
  const {invoice, stored, unsent} = shown;
  const {transactionId} = invoice;
  const action = useMutation({
    mutationFn: (run: () => Promise<void>) => run(),
    onSettled: refreshInvoices,
  });
  const pdf = useMutation({
    mutationFn: async () => {
      // An invoice without its logo is better than no invoice while the network is down.
      const logo = business.logoUrl && (await photoDataUri(business.logoUrl).catch(() => null));
      const html = invoiceHtml({invoice: {...invoice, sandbox}, language, locale}, logo);
      await printing.sharePdf({html, name: invoice.number ?? t('statuses.draft')});
    },
  });

  async function close(kind: 'markPaid' | 'void', path: string): Promise<void> {
    const message = [t(`actions.${kind}Effect`), invoice.paymentPending && t('actions.willRefund')]
      .filter(Boolean)
      .join(' ');
    const question = {
      title: t(`actions.${kind}Ask`),
      message,
      confirmLabel: t(`actions.${kind}`),
      // In French, “void” and “cancel” are one word.
      cancelLabel: kind === 'void' ? t('actions.keep') : undefined,
      destructive: kind === 'void',
    };
    if (await confirm(question))
      action.mutate(
        async () => void cacheInvoice(await api.post<Invoice>(`/invoices/${invoice.id}/${path}`)),
      );
  }
  async function remove(): Promise<void> {
    if (
      !(await confirm({
        title: t('actions.deleteAsk'),
        confirmLabel: tc('delete'),
        destructive: true,
      }))
    )
      return;
    action.mutate(async () => {
      if (stored) await api.delete(`/invoices/${stored.id}`);
      await outbox.discard(invoice.clientId);
      forgetInvoice(invoice.id);
      navigation.goBack();
    });
  }
  const open = !invoiceRefusal(invoice, 'pay');
  const blocked = !online || unsent !== undefined || action.isPending;
  return (
    <>
      {transactionId && (
        <Button
          variant="secondary"
          icon={ReceiptText}
          label={t('receipt')}
          onPress={() => navigation.navigate('Receipt', {transactionId})}
        />
      )}
      {/* A numbered PDF must say what the server and the payment page say. */}
      <Button
        variant="secondary"
        icon={FileDown}
        label={t('actions.pdf')}
        disabled={unsent?.payload.edited && invoice.number !== null}
        loading={pdf.isPending}
        onPress={() => pdf.mutate()}
      />
      <ErrorNotice error={action.error ?? pdf.error} />
      {open && (
        <Button
          variant="secondary"
          icon={CircleCheck}
          label={t('actions.markPaid')}
          disabled={blocked}
          onPress={() => close('markPaid', 'mark-paid')}
        />
      )}
      {stored && !invoiceRefusal(invoice, 'void') && (
        <Button
          variant="danger"
          label={t('actions.void')}
          disabled={blocked}
          onPress={() => close('void', 'void')}
        />
      )}
      {open && !online && <Text variant="caption">{t('actions.needConnection')}</Text>}
      {!invoiceRefusal(invoice, 'delete') && (
        <Button
          variant="danger"
          label={t('actions.delete')}
          disabled={action.isPending || (stored && !online)}
          onPress={remove}
        />
      )}
    </>
  );
}
