import { refusalBody } from '@toptan/contract/refusal';
import type { AnswerOf, RouteSpec } from '@toptan/contract/route';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { router } from 'expo-router';
import { z } from 'zod';
import { endSession, useSession } from '@/stores/session';
import { RouteFailure } from './failure';
import { serverOrigin } from './origin';

const READ_TIMEOUT = 10_000;
const WRITE_TIMEOUT = 20_000;
const UPLOAD_TIMEOUT = 120_000;
const RETRY_PAUSE = 300;

type Part<Spec extends RouteSpec, Name extends string> =
  Spec['schema'] extends Record<Name, infer Schema> ? z.output<Schema> : never;

export interface RouteCall<Spec extends RouteSpec> {
  params?: Part<Spec, 'params'>;
  query?: Part<Spec, 'querystring'>;
  body?: Part<Spec, 'body'>;
  /** A multipart body, in place of `body`. */
  upload?: FormData;
  headers?: Record<string, string | undefined>;
  signal?: AbortSignal;
}

const http = axios.create({ validateStatus: null, paramsSerializer: { indexes: null } });

function encode(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema || value === undefined) return undefined;
  const encoded = z.safeEncode(schema, value);
  if (encoded.success) return encoded.data;
  const fields = encoded.error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new RouteFailure('refusal', { code: 'INVALID_REQUEST', message: z.prettifyError(encoded.error), fields });
}

function requestFor<Spec extends RouteSpec>(route: Spec, call: RouteCall<Spec>, token?: string): AxiosRequestConfig {
  const params = encode(route.schema.params, call.params) as Record<string, string>;
  return {
    method: route.method,
    baseURL: `${serverOrigin()}/api`,
    url: route.url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    params: encode(route.schema.querystring, call.query),
    data: call.upload ?? encode(route.schema.body, call.body),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      // Left alone, axios calls any body that is not JSON a URL-encoded form, even an absent one.
      ...(call.body === undefined && { 'Content-Type': call.upload ? 'multipart/form-data' : false }),
      ...call.headers,
    },
    signal: call.signal,
    timeout: call.upload ? UPLOAD_TIMEOUT : route.method === 'GET' ? READ_TIMEOUT : WRITE_TIMEOUT,
  };
}

/** A read gets a second try after a dropped connection or a 5xx. A write is never sent twice unasked. */
async function send(request: AxiosRequestConfig, mayRetry: boolean): Promise<AxiosResponse<unknown>> {
  const sentOffline = !onlineManager.isOnline();
  try {
    const response = await http.request<unknown>(request);
    // An answer that was on its way before the signal was lost doesn't show that it is back.
    if (sentOffline) onlineManager.setOnline(true);
    if (response.status < 500 || !mayRetry) return response;
  } catch (error) {
    if (isCancel(error)) throw error;
    const timedOut = error instanceof AxiosError && error.code === AxiosError.ECONNABORTED;
    if (timedOut || !mayRetry) {
      onlineManager.setOnline(false);
      throw new RouteFailure('offline');
    }
  }
  await new Promise((resume) => setTimeout(resume, RETRY_PAUSE));
  return send(request, false);
}

/** Calls a route of the contract with decoded values (numeric ids, kuruş). Rejects with a `RouteFailure`. */
export async function callRoute<Spec extends RouteSpec>(
  route: Spec,
  call: RouteCall<Spec> = {},
): Promise<AnswerOf<Spec>> {
  const { token } = useSession.getState();
  const mayRetry = route.method === 'GET' && onlineManager.isOnline();
  const { status, data } = await send(requestFor(route, call, token), mayRetry);

  if (status === 200) {
    const answer = route.schema.response[200].safeParse(data);
    if (answer.success) return answer.data as AnswerOf<Spec>;
  }
  const refusal = status >= 400 && status < 500 ? refusalBody.safeParse(data).data : undefined;
  if (refusal?.code === 'SIGN_IN_REQUIRED' && token && token === useSession.getState().token) {
    void endSession();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/account');
  }
  throw new RouteFailure(refusal ? 'refusal' : 'server', refusal);
}
