import { Refusal } from './refusal';

export const slowAfterMs = 8000;

/** Gives up on a slow request, and turns a network's error into a refusal. */
export function withTimeLimit<Result>(send: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const abort = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Refusal('timeout'));
      abort.abort();
    }, slowAfterMs);

    void send(abort.signal)
      .then(resolve, (error: unknown) => reject(error instanceof Refusal ? error : new Refusal('unreachable')))
      .finally(() => clearTimeout(timer));
  });
}
