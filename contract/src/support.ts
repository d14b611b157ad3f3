import { z } from 'zod';
import { orderTokenHeader } from './ordering';
import { defineRoute } from './route';
import { id, idParams, instant, pageOf, pageQuery, soughtId, typedText } from './wire';

const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 2000;

const messageText = typedText(MAX_MESSAGE_LENGTH).min(1);

/** A guest's request is always about the order of their X-Order-Token. */
export const supportForm = z.object({
  subject: typedText(MAX_SUBJECT_LENGTH).min(1),
  orderId: soughtId.optional(),
  message: messageText,
});
export type SupportForm = z.output<typeof supportForm>;

export const supportReplyForm = z.object({ text: messageText });

export const supportStatus = z.enum(['open', 'answered', 'closed']);
export type SupportStatus = z.infer<typeof supportStatus>;

export const supportRequest = z.object({
  id,
  subject: z.string(),
  status: supportStatus,
  orderId: id.nullable(),
  orderNumber: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});

export const supportMessage = z.object({ id, from: z.enum(['user', 'staff']), text: z.string(), at: instant });
export type SupportMessage = z.output<typeof supportMessage>;

export const supportThread = supportRequest.extend({ messages: z.array(supportMessage) });
export type SupportThread = z.output<typeof supportThread>;

const config = { access: 'guest' } as const;
const headers = orderTokenHeader;
const response = { 200: supportThread };

export const supportRequestsRoute = defineRoute({
  method: 'GET',
  url: '/support',
  config,
  schema: {
    summary: "A member's support requests, or a guest's about one order, last changed first",
    headers,
    querystring: pageQuery,
    response: { 200: pageOf(supportRequest) },
  },
});

export const openSupportRoute = defineRoute({
  method: 'POST',
  url: '/support',
  config,
  schema: { summary: 'Open a support request', headers, body: supportForm, response },
});

export const supportThreadRoute = defineRoute({
  method: 'GET',
  url: '/support/:id',
  config,
  schema: { summary: 'A support request with its messages, oldest first', headers, params: idParams, response },
});

export const supportReplyRoute = defineRoute({
  method: 'POST',
  url: '/support/:id/messages',
  config,
  schema: {
    summary: 'Add a message, which opens the request again',
    headers,
    params: idParams,
    body: supportReplyForm,
    response,
  },
});
