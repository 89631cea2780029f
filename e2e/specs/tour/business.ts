import {calendarDateToText, RECORD_WORDS} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {expect, openTab} from '../../harness';
import {shown} from '../paying';
import {openShop} from '../shop';
import type {Leg} from './tourist';

const ITEMS = [{description: 'Ciment, 50 kg', quantity: '25', unitPriceMinor: 14_800}];

export const invoicing: Leg = {
  screens: ['Business', 'Invoices', 'InvoiceDetail', 'InvoiceEditor', 'PayInvoice', 'PaymentPage'],
  async walk(tour, cast) {
    const {business, common, invoices} = tour.words;
    const me = await cast.me({balanceMinor: 1_250_000, pin: true});
    const {page} = me;
    const shop = await openShop(me);
    await shop.draft();
    const rent = {kind: 'expense', category: 'rent', amountMinor: 1_250_000};
    await me.api.post('/records', {
      ...rent,
      date: new Date().toISOString().slice(0, 10),
      clientId: randomUUID(),
    });
    await shop.sent({items: ITEMS, dueDate: '2020-01-31'});
    await shop.sent({items: ITEMS});
    const supplier = await cast.other({pin: false});
    const bill = await (await openShop(supplier, me.id)).sent({items: ITEMS});
    await supplier.api.post(`/invoices/${bill.id}/chat`, {clientId: randomUUID()});

    await openTab(page, 'Business');
    await tour.stop('business', business.dashboard.seeOverdue);
    await tour.tap(business.places.invoices);
    await tour.stop('invoices', shown(page, 'invoice-row'));
    await shown(page, 'invoice-row').filter({hasText: 'INV-00002'}).click();
    await tour.stop('invoice', shown(page, 'payment-link'));
    await tour.peek('invoice-qr', invoices.link.qr);
    await tour.peek('invoice-recipient', invoices.actions.sendByChat);
    await tour.peek('invoice-void', invoices.actions.void, invoices.actions.keep);
    expect(await tour.print('invoice', invoices.actions.pdf)).toContain(
      calendarDateToText('2099-01-31', tour.look.language),
    );
    await tour.tap(common.edit);
    await tour.stop('invoice-editor', invoices.editor.unitPrice);

    await page.reload();
    await shown(page, 'conversation').click();
    await tour.stop('invoice-card', tour.button(invoices.pay.open));
    await tour.tap(invoices.pay.open);
    await tour.stop('invoice-pay', invoices.pay.byMobileMoney);
    await tour.tap(invoices.pay.byMobileMoney);
    await tour.stop('payment-page', page.frameLocator('iframe').getByRole('textbox'));

    await page.goto(bill.paymentLinkUrl!);
    await tour.stop('hosted-invoice', page.locator(`html[lang="${tour.look.language}"] form`));
    // The sandbox's provider leaves this number's payments pending.
    await page.getByRole('textbox').fill('+254712130006');
    await page.getByRole('button').click();
    await tour.stop('hosted-pending', page.locator('body:not(:has(form))'));
  },
};

export const books: Leg = {
  screens: [
    'CreateBusiness',
    'BusinessProfile',
    'Payout',
    'Customers',
    'CustomerEditor',
    'Records',
    'RecordEditor',
  ],
  async walk(tour, cast) {
    const {business, funding, records} = tour.words;
    const me = await cast.me({pin: true});
    const {page, api} = me;
    await openTab(page, 'Business');
    await tour.stop('business-none', business.none.title);
    await tour.tap(business.create);
    await tour.stop('business-create', business.createPurpose);
    await tour.tap(business.fields.category);
    await tour.stop('business-categories', business.categories.food);

    await openShop(me, (await cast.other({pin: false})).id);
    for (const [kind, category] of [
      ['income', 'sales'],
      ['expense', 'airtime'],
    ]) {
      const entry = {kind, category, amountMinor: 1_250_000, date: '2026-09-28', note: 'Kariakoo'};
      await api.post('/records', {...entry, clientId: randomUUID()});
    }
    await page.reload();
    await openTab(page, 'Business');
    await tour.tap(business.profile);
    await tour.stop('business-profile', business.checklist.incomplete);
    await tour.tap(business.payout.title);
    await page.getByRole('radio', {name: funding.kinds.bank}).click();
    await tour.stop('payout', funding.fields.bankCodeHint);
    await tour.back();
    await tour.dismiss(tour.words.common.leave.discard);
    await tour.back();

    await tour.tap(business.customers.title);
    await tour.stop('customers', business.customers.onAmps);
    await tour.tap('Kofi Owusu');
    await tour.stop('customer', 'Wanjiru');
    await tour.back();
    await tour.back();

    const {airtime} = RECORD_WORDS[tour.look.language].categories;
    await tour.tap(business.places.records);
    await tour.stop('records', airtime);
    await tour.peek('records-filter', records.filter);
    await tour.tap(airtime);
    await tour.stop('record', records.editTitle);
  },
};
