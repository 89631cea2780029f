import type {InvoiceQuery} from '@amps/core';
import type {AppFeature} from '@navigation/routes';
import {InvoiceSync} from './presentation/InvoiceSync';
import {InvoiceDetailScreen} from './presentation/screens/InvoiceDetailScreen';
import {InvoiceEditorScreen} from './presentation/screens/InvoiceEditorScreen';
import {InvoicesScreen} from './presentation/screens/InvoicesScreen';
import {PayInvoiceScreen} from './presentation/screens/PayInvoiceScreen';
import {PaymentPageScreen} from './presentation/screens/PaymentPageScreen';

declare module '@navigation/routes' {
  interface RouteParams {
    Invoices: Pick<InvoiceQuery, 'status' | 'customerId'> | undefined;
    PaymentPage: {invoiceId: string};
  }
}

export const invoicesFeature: AppFeature = {
  screens: {
    Invoices: InvoicesScreen,
    InvoiceEditor: InvoiceEditorScreen,
    InvoiceDetail: InvoiceDetailScreen,
    PayInvoice: PayInvoiceScreen,
    PaymentPage: PaymentPageScreen,
  },
  background: [InvoiceSync],
};
