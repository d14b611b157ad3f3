import type { QueryKey } from '@tanstack/react-query';
import {
  answeredQuestionsRoute,
  answerQuestionRoute,
  askQuestionRoute,
  sellerQuestionsRoute,
  type Question,
} from '@toptan/contract/questions';
import { reviewsRoute, writeReviewRoute, type Review, type ReviewForm } from '@toptan/contract/reviews';
import type { AnswerOf } from '@toptan/contract/route';
import type { PageSource } from '@/hooks/usePagedQuery';
import { listKey, privateKey } from '@/lib/query-keys';
import { callRoute } from '../client';

export const reviewPages = (id: number): PageSource<AnswerOf<typeof reviewsRoute>> => ({
  queryKey: listKey('reviews', id),
  fetchPage: (page, signal) => callRoute(reviewsRoute, { params: { id }, query: { page }, signal }),
});

export const writeReview = (orderLineId: number, form: ReviewForm): Promise<Review> =>
  callRoute(writeReviewRoute, { body: { ...form, orderLineId } });

export const answeredQuestionsKey = (productId: number): QueryKey => listKey('questions', productId);

export const answeredQuestionPages = (id: number): PageSource<AnswerOf<typeof answeredQuestionsRoute>> => ({
  queryKey: answeredQuestionsKey(id),
  fetchPage: (page, signal) => callRoute(answeredQuestionsRoute, { params: { id }, query: { page }, signal }),
});

export const askQuestion = (id: number, text: string): Promise<Question> =>
  callRoute(askQuestionRoute, { params: { id }, body: { text } });

export const sellerQuestionPages: PageSource<AnswerOf<typeof sellerQuestionsRoute>> = {
  queryKey: privateKey('seller', 'questions'),
  fetchPage: (page, signal) => callRoute(sellerQuestionsRoute, { query: { page }, signal }),
};

export const answerQuestion = (id: number, answer: string): Promise<Question> =>
  callRoute(answerQuestionRoute, { params: { id }, body: { answer } });
