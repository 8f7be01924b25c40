import type { ReactElement, ReactNode } from 'react';
import { AccountContext } from '../../api/account-context';
import { Failed, Loading } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { type Purpose, SignInScreen } from './sign-in-screen';
import { useSession } from './use-session';

/** Shows Sign in where the screen would be, so that a link still leads to its page afterwards. */
export function RequireAccount({ purpose, children }: { purpose: Purpose; children: ReactNode }): ReactElement {
  const { config, account, isStuck, retry } = useSession();

  if (!config || account === undefined) {
    return <Screen>{isStuck ? <Failed code="unreachable" onRetry={retry} /> : <Loading />}</Screen>;
  }
  if (!account) return <SignInScreen purpose={purpose} codesArePrinted={config.signInCodes === 'terminal'} />;
  return (
    <AccountContext.Provider key={account.id} value={account}>
      {children}
    </AccountContext.Provider>
  );
}
