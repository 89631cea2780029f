import type {InvoicePayment, Transaction} from '@amps/core';
import {postPayment, type Payment, type PaymentOrder, type Terms} from '../../ledger';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import {notFound, Problem} from '../../platform/problem';
import {withApproval} from '../approval';
import {findAddressed, lockIssued} from './bills';
import {requireAllowed} from './changes';
import {settleInvoice} from './closing';

/** The posting, the paid status and the income entry commit together. */
function pay(ctx: Context, terms: PaymentOrder): Promise<Payment> {
  return inTransaction(ctx.db, async tx => {
    const issued = await findAddressed(tx, terms.target, terms.senderId);
    if (!issued) throw notFound();
    const {invoice, ...books} = await lockIssued(ctx, tx, issued);
    const {currency, ownerId} = books.business;
    requireAllowed(invoice, 'pay');
    if (terms.amountMinor !== invoice.totalMinor || terms.currency !== currency)
      throw new Problem('invoice_changed');
    const {payment} = await postPayment(ctx, tx, {
      ...terms,
      recipientId: ownerId,
      recipientName: invoice.seller?.name,
      note: invoice.number,
      relatedId: invoice.id,
    });
    await settleInvoice(books, invoice, {
      paidVia: 'wallet',
      transactionId: payment.id,
      payerId: terms.senderId,
    });
    return payment;
  });
}

export function payFromWallet(
  ctx: Context,
  caller: Caller,
  invoiceId: string,
  {proof, ...seen}: InvoicePayment,
): Promise<Transaction> {
  const terms: Terms = {
    ...seen,
    action: 'invoice_payment',
    senderId: caller.userId,
    target: invoiceId,
  };
  return withApproval(ctx, caller, terms, proof, approved => pay(ctx, approved));
}
