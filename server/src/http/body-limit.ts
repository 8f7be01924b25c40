import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

export const largestBody = 32 * 1024;

export function limitBody(refusal: Error): MiddlewareHandler {
  return bodyLimit({
    maxSize: largestBody,
    onError: () => {
      throw refusal;
    },
  });
}
