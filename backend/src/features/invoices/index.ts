import type {Feature} from '../../platform/feature';
import {eraseInvoices} from './closing';
import {settleLinkPayments} from './link-payment';
import {markOverdue} from './overdue';
import {pageRoutes} from './page/routes';
import {ownerRoutes, payerRoutes} from './routes';

export {listInvoices} from './queries';
export {dashboardOf, debtors, topCustomers} from './reports';

export const invoices: Feature = {
  name: 'invoices',
  async routes(api, ctx) {
    settleLinkPayments(ctx);
    ownerRoutes(api, ctx);
    payerRoutes(api, ctx);
    await pageRoutes(api, ctx);
  },
  runDue: markOverdue,
  eraseAccount: eraseInvoices,
};
