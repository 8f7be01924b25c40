import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { AuthRefusal } from './errors.ts';

interface Limit {
  spend: (key: string) => Promise<unknown>;
  refund: (key: string) => Promise<unknown>;
  reset: (key: string) => Promise<unknown>;
}

export function createLimit(points: number, seconds: number, refusal: AuthRefusal['code']): Limit {
  const limiter = new RateLimiterMemory({ points, duration: seconds });
  return {
    spend: (key) => limiter.consume(key).catch(() => Promise.reject(new AuthRefusal(refusal))),
    refund: (key) => limiter.reward(key),
    reset: (key) => limiter.delete(key),
  };
}

/** Everyone on a venue's Wi-Fi shares one address, so these limits are set for a crowd. */
export function perAddress(requests: number, seconds: number): MiddlewareHandler {
  const limit = createLimit(requests, seconds, 'over_request_rate_limit');
  return async (c, next) => {
    await limit.spend(getConnInfo(c).remote.address ?? '');
    await next();
  };
}
