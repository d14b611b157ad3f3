import { z } from 'zod';
import { rating } from './catalogue';
import { defineRoute } from './route';
import { id, idParams, instant, pageOf, pageQuery, soughtId, typedText } from './wire';

const MAX_REVIEW_LENGTH = 1000;

export const reviewForm = z.object({ stars: z.int().min(1).max(5), text: typedText(MAX_REVIEW_LENGTH).optional() });
export type ReviewForm = z.output<typeof reviewForm>;

export const review = z.object({
  id,
  productId: id,
  /** As "Ayşe K.", or null once the account is deleted. */
  author: z.string().nullable(),
  stars: z.int(),
  /** Empty when the buyer gave stars alone. */
  text: z.string(),
  createdAt: instant,
});
export type Review = z.output<typeof review>;

/** `byStars` runs from five stars down to one. */
export const reviewSummary = z.object({
  rating,
  count: z.int(),
  byStars: z.array(z.object({ stars: z.int(), count: z.int() })),
});
export type ReviewSummary = z.output<typeof reviewSummary>;

export const reviewsRoute = defineRoute({
  method: 'GET',
  url: '/products/:id/reviews',
  config: { access: 'public' },
  schema: {
    summary: "A product's reviews, newest first, and their summary",
    params: idParams,
    querystring: pageQuery,
    response: { 200: pageOf(review).extend({ summary: reviewSummary }) },
  },
});

export const writeReviewRoute = defineRoute({
  method: 'POST',
  url: '/reviews',
  schema: {
    summary: 'Review a delivered order line, once',
    body: reviewForm.extend({ orderLineId: soughtId }),
    response: { 200: review },
  },
});
