import { type ReactElement, useEffect, useState } from 'react';
import type { Venue } from '../src/api/contract';
import { ticketPath } from '../src/api/links';
import { Refusal } from '../src/api/refusal';
import { JoinScreen } from '../src/features/join/join-screen';
import { Root } from '../src/shell/root';
import { Failed, Loading } from '../src/ui/message';
import { Screen } from '../src/ui/screen';
import type * as Later from './guest-later';
import { mount } from './mount';

let later: typeof Later | undefined;
let loading: Promise<typeof Later> | undefined;
let failedBefore = false;

/** Everything that the join form can do without. It loads while the guest types. */
function loadLater(): Promise<typeof Later> {
  return (loading ??= import('./guest-later').then(
    (loaded) => (later = loaded),
    () => {
      // Browsers remember a failed import until the page reloads. The form keeps what was typed.
      if (failedBefore && navigator.onLine) location.reload();
      failedBefore = true;
      loading = undefined;
      throw new Refusal('unreachable');
    },
  ));
}

function TicketPage({ secret }: { secret: string }): ReactElement {
  const [loaded, setLoaded] = useState<typeof Later | 'failed' | undefined>(later);
  useEffect(() => void loadLater().then(setLoaded, () => setLoaded('failed')), []);

  if (typeof loaded === 'object') return <loaded.TicketScreen secret={secret} />;
  return <Screen>{loaded ? <Failed code="unreachable" onRetry={() => location.reload()} /> : <Loading />}</Screen>;
}

interface Props {
  joinCode: string | undefined;
  firstRead: Promise<Venue> | undefined;
}

/** Two pages need no navigator. */
function GuestPages({ joinCode, firstRead }: Props): ReactElement {
  const [secret, setSecret] = useState(joinCode === undefined ? location.hash.slice(1) : undefined);

  useEffect(() => {
    const onHashChange = (): void => location.reload();
    addEventListener('hashchange', onHashChange);
    return () => removeEventListener('hashchange', onHashChange);
  }, []);

  function showTicket(held: string): void {
    history.replaceState(null, '', ticketPath(held));
    setSecret(held);
  }

  return (
    <Root>
      {secret === undefined ? (
        <JoinScreen joinCode={joinCode ?? ''} firstRead={firstRead} loadApi={loadLater} onTicket={showTicket} />
      ) : (
        <TicketPage secret={secret} />
      )}
    </Root>
  );
}

export function show(joinCode: string | undefined, firstRead: Promise<Venue> | undefined): void {
  mount(GuestPages, { joinCode, firstRead });
}
