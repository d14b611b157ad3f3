import { z } from 'zod';
import { categoryId } from './categories';
import { defineRoute } from './route';
import { id, idParams, instant, pageOf, pageQuery, typedText } from './wire';

const MAX_QUESTION_LENGTH = 500;
const MAX_ANSWER_LENGTH = 1000;

export const questionForm = z.object({ text: typedText(MAX_QUESTION_LENGTH).min(1) });
export const answerForm = z.object({ answer: typedText(MAX_ANSWER_LENGTH).min(1) });

/** No one is told who asked. */
export const question = z.object({
  id,
  productId: id,
  text: z.string(),
  createdAt: instant,
  answer: z.string().nullable(),
  answeredAt: instant.nullable(),
});
export type Question = z.output<typeof question>;

export const sellerQuestion = question.extend({ productTitle: z.string(), categoryId, photo: z.string().nullable() });
export type SellerQuestion = z.output<typeof sellerQuestion>;

export const answeredQuestionsRoute = defineRoute({
  method: 'GET',
  url: '/products/:id/questions',
  config: { access: 'public' },
  schema: {
    summary: "A product's answered questions, newest first",
    params: idParams,
    querystring: pageQuery,
    response: { 200: pageOf(question) },
  },
});

export const askQuestionRoute = defineRoute({
  method: 'POST',
  url: '/products/:id/questions',
  schema: { summary: 'Ask the seller', params: idParams, body: questionForm, response: { 200: question } },
});

export const sellerQuestionsRoute = defineRoute({
  method: 'GET',
  url: '/seller/questions',
  config: { access: 'seller' },
  schema: {
    summary: 'Questions to the store: unanswered ones first, then newest first',
    querystring: pageQuery,
    response: { 200: pageOf(sellerQuestion).extend({ unanswered: z.int() }) },
  },
});

export const answerQuestionRoute = defineRoute({
  method: 'PUT',
  url: '/questions/:id/answer',
  config: { access: 'seller' },
  schema: {
    summary: 'Answer a question, which makes it public, or correct the answer',
    params: idParams,
    body: answerForm,
    response: { 200: question },
  },
});
