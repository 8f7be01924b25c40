import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccountContext } from '../../api/account-context';
import { type Account, watchAccount } from '../../api/auth';
import { slowAfterMs } from '../../api/time-limit';
import { useConfig } from '../../api/use-config';
import { Failed, Loading } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { SignInScreen } from './sign-in-screen';

/** Shows Sign in where the screen would be, so that a link still leads to its page afterwards. */
export function RequireAccount({ children }: { children: ReactNode }): ReactElement {
  const { data: config, error, refetch } = useConfig();
  const [account, setAccount] = useState<Account | null>();
  useEffect(() => config && watchAccount(config, setAccount), [config]);

  // A session that needs refreshing is not known until the server answers.
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), slowAfterMs);
    return () => clearTimeout(timer);
  }, []);

  if (!config || account === undefined) {
    return (
      <Screen>{error || isSlow ? <Failed code="unreachable" onRetry={() => void refetch()} /> : <Loading />}</Screen>
    );
  }
  if (!account) return <SignInScreen codesArePrinted={config.signInCodes === 'terminal'} />;
  return (
    <AccountContext.Provider key={account.id} value={account}>
      {children}
    </AccountContext.Provider>
  );
}
