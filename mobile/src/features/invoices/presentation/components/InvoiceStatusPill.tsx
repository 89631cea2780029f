import {INVOICE_TONES, INVOICE_WORDS, type InvoiceStatus} from '@amps/core';
import {StatusPill} from '@components/ui';
import {useLanguage} from '@i18n';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ShownInvoice} from '../../domain/queued';

export function InvoiceStatusPill({shown: {invoice, unsent}}: {shown: ShownInvoice}): ReactElement {
  const {t} = useTranslation('invoices');
  if (unsent && unsent.state !== 'pending')
    return <StatusPill tone="danger" label={t('unsent.attention')} />;
  if (unsent) return <StatusPill tone="warning" label={t('unsent.queued')} />;
  return (
    <StatusPill tone={INVOICE_TONES[invoice.status]} label={t(`statuses.${invoice.status}`)} />
  );
}

/** What the owner calls "sent" is "unpaid" to the payer, as on the PDF. */
export function BillStatusPill({status}: {status: InvoiceStatus}): ReactElement {
  return (
    <StatusPill tone={INVOICE_TONES[status]} label={INVOICE_WORDS[useLanguage()].status[status]} />
  );
}
