import type { z } from 'zod';

/**
 * Who may call a route. `public` never looks at a token; `guest` takes one if it is there.
 * A route that says nothing needs a `member`.
 */
export type Access = 'public' | 'guest' | 'member' | 'seller';

/**
 * One route under `/api`. The server adds a handler to it and the app calls it, so its address,
 * validation, types and OpenAPI entry have one source.
 */
export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  config?: { access: Access };
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    headers?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType };
  };
}

export const defineRoute = <Spec extends RouteSpec>(spec: Spec): Spec => spec;

/** What a route answers, decoded. */
export type AnswerOf<Spec extends RouteSpec> = z.output<Spec['schema']['response'][200]>;
