import type { Access } from '@toptan/contract/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { memberOfToken, type Member } from '../accounts/sessions';
import type { Db } from '../db/connect';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Who is signed in, if anyone. */
    member: Member | undefined;
  }
}

export type Seller = Member & { storeId: number };

export const bearerTokenOf = (request: FastifyRequest): string | undefined =>
  request.headers.authorization?.replace(/^Bearer\s+/i, '');

export function memberOf(request: FastifyRequest): Member {
  if (!request.member) throw new Refusal('SIGN_IN_REQUIRED', 'Sign in first');
  return request.member;
}

export function sellerOf(request: FastifyRequest): Seller {
  const { storeId, ...member } = memberOf(request);
  if (storeId === null) throw new Refusal('SELLERS_ONLY', "Only a store's seller may do this");
  return { ...member, storeId };
}

async function admit(request: FastifyRequest, db: Db, access: Access): Promise<void> {
  const token = bearerTokenOf(request);
  if (token === undefined && access === 'guest') return;
  request.member = token === undefined ? undefined : await memberOfToken(db, token);
  (access === 'seller' ? sellerOf : memberOf)(request);
}

/** Every route needs a signed-in member unless its contract says otherwise. */
export function guardAccess(api: FastifyInstance, db: Db): void {
  api.decorateRequest('member', undefined);
  api.addHook('onRequest', (request, _reply, done) => {
    const access = request.routeOptions.config.access ?? 'member';
    if (access === 'public') done();
    else admit(request, db, access).then(() => done(), done);
  });
}
