import {
  answeredQuestionsRoute,
  answerQuestionRoute,
  askQuestionRoute,
  sellerQuestionsRoute,
} from '@toptan/contract/questions';
import { reviewsRoute, writeReviewRoute } from '@toptan/contract/reviews';
import { memberOf, sellerOf } from '../http/access';
import type { Routes } from '../http/api';
import { rateLimit } from '../http/rate-limits';
import { answeredQuestions, answerQuestion, askQuestion, questionsToStore } from './questions';
import { readReviews, writeReview } from './reviews';

const QUESTIONS_PER_MINUTE = 20;

export const communityRoutes: Routes = (api, market) => {
  const { db } = market;
  const asking = rateLimit(market, 'questions', QUESTIONS_PER_MINUTE, 60);

  api.route({ ...reviewsRoute, handler: ({ params, query }) => readReviews(db, params.id, query.page) });
  api.route({ ...writeReviewRoute, handler: (request) => writeReview(market, memberOf(request), request.body) });
  api.route({
    ...answeredQuestionsRoute,
    handler: ({ params, query }) => answeredQuestions(db, params.id, query.page),
  });
  api.route({
    ...askQuestionRoute,
    handler: async (request) => {
      const { id } = memberOf(request);
      await asking.spend(String(id));
      return askQuestion(market, id, request.params.id, request.body.text);
    },
  });
  api.route({
    ...sellerQuestionsRoute,
    handler: (request) => questionsToStore(db, sellerOf(request).storeId, request.query.page),
  });
  api.route({
    ...answerQuestionRoute,
    handler: (request) => answerQuestion(market, sellerOf(request).storeId, request.params.id, request.body.answer),
  });
};
