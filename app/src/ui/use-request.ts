import { useState } from 'react';
import { codeOf } from '../api/refusal';

export interface Request {
  send: () => void;
  busy: boolean;
  /** The code of its refusal. */
  problem: string | undefined;
}

/** A request behind one button. */
export function useRequest(request: () => Promise<unknown>): Request {
  const [{ busy = false, problem }, setState] = useState<Partial<Request>>({});

  function send(): void {
    setState({ busy: true });
    request().then(
      () => setState({}),
      (error: unknown) => setState({ problem: codeOf(error) }),
    );
  }
  return { send, busy, problem };
}
