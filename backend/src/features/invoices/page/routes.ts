import {
  countryOf,
  idSchema,
  languageSchema,
  localeOf,
  maskPhone,
  phoneFromText,
  receiptHtml,
  type InvoiceView,
  type Language,
  type ProblemCode,
} from '@amps/core';
import formBody from '@fastify/formbody';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {transactionSeenBy} from '../../../ledger';
import {formatInZone} from '../../../platform/calendar';
import {after} from '../../../platform/clock';
import type {Context} from '../../../platform/context';
import {languageOfBrowser, sendPage, type Api} from '../../../platform/http';
import {Problem} from '../../../platform/problem';
import {readCollection} from '../../funding';
import {findIssued, type Issued} from '../bills';
import {APPROVAL_WAIT, chargeFor, startAttempt} from '../link-payment';
import {toInvoice} from '../queries';
import {
  attemptPage,
  invoicePage,
  missingPage,
  voidPage,
  type FormError,
  type PaymentForm,
} from './html';

const FORM_ERRORS: Partial<Record<ProblemCode, FormError>> = {
  invalid_request: 'changed',
  invalid_phone: 'phone',
  invoice_changed: 'changed',
  rate_limited: 'tooMany',
};
const REFRESH_SECONDS = {pending: 3, review: 60, refunding: 15};

const formSchema = z.object({key: idSchema, totalMinor: z.coerce.number().int()});
const typedPhoneSchema = z.object({phone: z.string().transform(phone => phone.slice(0, 40))});

/** One request for a payment link that exists. */
interface Visit extends Issued {
  ctx: Context;
  reply: FastifyReply;
  view: InvoiceView;
  path: string;
}

function showInvoice(
  {ctx, reply, view, business, closed}: Visit,
  typed: Pick<PaymentForm, 'phone' | 'error'> = {},
): FastifyReply {
  const {status, totalMinor, currency} = view.invoice;
  if (status === 'void') return sendPage(reply, voidPage(view, closed));
  const {callingCode} = countryOf(business.country);
  return sendPage(
    reply,
    invoicePage(view, {
      ...typed,
      key: randomUUID(),
      chargeMinor: chargeFor(ctx, totalMinor, currency),
      callingCode,
    }),
  );
}

/** Redirects to the attempt's own page, which is safe to reload. */
async function submit(visit: Visit, body: unknown): Promise<FastifyReply> {
  const {ctx, reply, view, business, path} = visit;
  const typedPhone = typedPhoneSchema.safeParse(body).data?.phone ?? '';
  try {
    const form = formSchema.safeParse(body).data;
    const phone = phoneFromText(typedPhone, business.country);
    if (!phone) throw new Problem('invalid_phone');
    if (!form) throw new Problem('invalid_request');
    const id = await startAttempt(ctx, visit, {
      formKey: form.key,
      totalMinor: form.totalMinor,
      phone,
    });
    return reply.redirect(`${path}/${id}?lang=${view.language}`, 303);
  } catch (error) {
    if (!(error instanceof Problem) || error.status >= 500) throw error;
    reply.code(error.status);
    // The refusal may be that the invoice has just changed.
    const fresh = await openVisit(ctx, reply, visit.invoice.linkToken ?? '', view.language);
    return showInvoice(fresh ?? visit, {
      phone: typedPhone,
      error: FORM_ERRORS[error.code] ?? 'refused',
    });
  }
}

async function showAttempt(
  {ctx, reply, view, business, invoice, path}: Visit,
  attemptId: string,
): Promise<FastifyReply> {
  const id = idSchema.safeParse(attemptId).data;
  const attempt =
    id &&
    (await ctx.db
      .selectFrom('invoiceAttempts')
      .selectAll()
      .where(where => where.and({id, invoiceId: invoice.id}))
      .executeTakeFirst());
  const collection = attempt && (await readCollection(ctx.db, attempt.id));
  if (!attempt || !collection) return sendPage(reply.code(404), missingPage(view.language));
  const {payment, state} = collection;
  if (state === 'completed') {
    const time = formatInZone(payment.createdAt, business.timeZone, 'YYYY-MM-DD HH:mm [UTC]Z');
    return sendPage(
      reply,
      receiptHtml({...view, receipt: transactionSeenBy(ctx, payment, business.ownerId), time}),
    );
  }
  const late = after(attempt.createdAt, APPROVAL_WAIT) <= ctx.clock.now();
  const outcome = state === 'pending' && late ? 'review' : state;
  if (outcome !== 'failed' && outcome !== 'refunded')
    reply.header('refresh', REFRESH_SECONDS[outcome]);
  return sendPage(
    reply,
    attemptPage(view, outcome, {
      chargeMinor: payment.amountMinor,
      phone: maskPhone(attempt.phone),
      invoicePath: path,
    }),
  );
}

async function openVisit(
  ctx: Context,
  reply: FastifyReply,
  token: string,
  language: Language,
): Promise<Visit | undefined> {
  // Chat apps take a sentence's full stop into a link, and people retype links in lower case.
  const linkToken = token.replace(/[^a-z\d]/gi, '').toUpperCase();
  const issued = await findIssued(ctx.db, {linkToken});
  if (!issued) return undefined;
  const {business, invoice} = issued;
  const view = {
    invoice: toInvoice(ctx, business, invoice),
    language,
    locale: localeOf(language, business.country),
  };
  return {...issued, ctx, reply, view, path: `/pay/${linkToken}`};
}

export async function pageRoutes(api: Api, ctx: Context): Promise<void> {
  await api.register(formBody, {bodyLimit: 4096});
  type Request = FastifyRequest<{
    Params: {token: string; attemptId: string};
    Querystring: {lang?: unknown};
  }>;

  function page(
    method: 'GET' | 'POST',
    url: string,
    summary: string,
    show: (visit: Visit, request: Request) => unknown,
  ): void {
    api.route({
      method,
      url,
      config: {access: 'public'},
      schema: {summary},
      async handler(untyped, reply) {
        const request = untyped as Request;
        const language =
          languageSchema.safeParse(request.query.lang).data ?? languageOfBrowser(request);
        const visit = await openVisit(ctx, reply, request.params.token, language);
        return visit ? show(visit, request) : sendPage(reply.code(404), missingPage(language));
      },
    });
  }

  page('GET', '/pay/:token', "An invoice's payment page", visit => showInvoice(visit));
  page('POST', '/pay/:token', 'Start paying by mobile money', (visit, {body}) =>
    submit(visit, body),
  );
  page(
    'GET',
    '/pay/:token/:attemptId',
    "A payment's progress, then its receipt",
    (visit, {params}) => showAttempt(visit, params.attemptId),
  );
}
