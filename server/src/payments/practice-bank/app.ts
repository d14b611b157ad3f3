import formBody from '@fastify/formbody';
import { MINUTE } from '@toptan/contract/calendar';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { isSigned, signatureOf, type FormFields } from '../bank/signature';
import { readXml, writeXml, XML_CONTENT_TYPE } from '../bank/xml';
import { forwardingPage } from '../form-page';
import type { BankAccess } from '../settings';
import { WRONG_CREDENTIALS, type Books, type Sale } from './books';
import { choicePage, repeatingPage, strandedPage, type Choice } from './pages';

export type Merchant = Omit<BankAccess, 'TOPTAN_BANK_GATEWAY_URL' | 'TOPTAN_BANK_API_URL'>;

const HTML = 'text/html; charset=utf-8';

const saleForm = z
  .object({ oid: z.string(), amount: z.string(), okUrl: z.url(), failUrl: z.url(), lang: z.enum(['tr', 'en']) })
  .catchall(z.string());
type SaleForm = z.output<typeof saleForm>;

const apiRequest = z.object({ CC5Request: z.record(z.string(), z.string().catch('')) });

const STATUS_AFTER: Record<Choice, Sale['status']> = {
  approve: 'A',
  decline: 'D',
  pending: 'PN',
  'lose-return': 'A',
  'repeat-return': 'A',
  'succeed-late': 'A',
};
const choiceParams = z.object({ choice: z.enum(Object.keys(STATUS_AFTER) as Choice[]) });

/** The bank's side of the protocol: the card page, and the API for queries and refunds. */
export async function buildPracticeBank(merchant: Merchant, books: Books): Promise<FastifyInstance> {
  const storeKey = merchant.TOPTAN_BANK_STORE_KEY;

  function signedSale(body: unknown): SaleForm {
    const form = saleForm.safeParse(body).data;
    if (form && isSigned(form, form.hash, storeKey)) return form;
    throw Object.assign(new Error('The form or its hash is wrong'), { statusCode: 400 });
  }

  function signedReturn({ oid, amount }: SaleForm, isApproved: boolean): FormFields {
    const result = isApproved
      ? { Response: 'Approved', ProcReturnCode: '00' }
      : { Response: 'Declined', ProcReturnCode: '05' };
    const fields = { clientid: merchant.TOPTAN_BANK_CLIENT_ID, oid, amount, hashAlgorithm: 'ver3', ...result };
    return { ...fields, HASH: signatureOf(fields, storeKey) };
  }

  function pageAfter(choice: Choice, form: SaleForm): string {
    const isRecorded = books.record(
      form.oid,
      form.amount,
      STATUS_AFTER[choice],
      choice === 'succeed-late' ? MINUTE : 0,
    );
    if (choice === 'lose-return' || choice === 'succeed-late') return strandedPage(form.lang);
    const isApproved = isRecorded && STATUS_AFTER[choice] === 'A';
    const page = choice === 'repeat-return' ? repeatingPage : forwardingPage;
    return page(form.lang, isApproved ? form.okUrl : form.failUrl, signedReturn(form, isApproved));
  }

  function answer(body: Buffer): object {
    const { Name, Password, ClientId, Type, OrderId = '', Total = '' } = apiRequest.parse(readXml(body)).CC5Request;
    const isMerchant =
      Name === merchant.TOPTAN_BANK_API_USER &&
      Password === merchant.TOPTAN_BANK_API_PASSWORD &&
      ClientId === merchant.TOPTAN_BANK_CLIENT_ID;
    if (!isMerchant) return WRONG_CREDENTIALS;
    return Type === 'Credit' ? books.answerCredit(OrderId, Total) : books.answerQuery(OrderId);
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.addContentTypeParser('text/xml', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post('/gateway', (request, reply) => {
    const form = signedSale(request.body);
    return reply.type(HTML).send(choicePage(form.lang, form.amount, form));
  });
  app.post('/choices/:choice', (request, reply) =>
    reply.type(HTML).send(pageAfter(choiceParams.parse(request.params).choice, signedSale(request.body))),
  );
  app.post<{ Body: Buffer }>('/api', (request, reply) =>
    reply.type(XML_CONTENT_TYPE).send(writeXml({ CC5Response: answer(request.body) })),
  );
  return app;
}
