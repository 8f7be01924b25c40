import { useEffect, useState } from 'react';
import { type Account, watchAccount } from '../../api/auth';
import type { Config } from '../../api/config';
import { slowAfterMs } from '../../api/time-limit';
import { useConfig } from '../../api/use-config';

export interface Session {
  config: Config | undefined;
  /** Null for a guest, and undefined until it is known. */
  account: Account | null | undefined;
  /** True when finding out has failed, or is taking too long. */
  isStuck: boolean;
  retry: () => void;
}

export function useSession(): Session {
  const { data: config, error, refetch } = useConfig();
  const [account, setAccount] = useState<Account | null>();
  useEffect(() => config && watchAccount(config, setAccount), [config]);

  // A session that needs refreshing is not known until the server answers.
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), slowAfterMs);
    return () => clearTimeout(timer);
  }, []);

  return { config, account, isStuck: Boolean(error) || isSlow, retry: () => void refetch() };
}
