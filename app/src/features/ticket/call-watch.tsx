import { type ReactNode, useEffect, useRef } from 'react';
import { held } from '../../api/held-tickets';
import { useCached } from '../../ui/use-cached';
import { isConfirmed } from './known-ticket';
import { useTicket } from './use-ticket';

interface Props {
  onCalled: (secret: string) => void;
}

function OneWatch({ secret, onCalled }: Props & { secret: string }): ReactNode {
  const { ticket } = useTicket(secret)[0].context;
  const call = ticket && isConfirmed(ticket) && ticket.grace_deadline;
  const tell = useRef(onCalled);
  useEffect(() => {
    if (call) tell.current(secret);
  }, [call, secret]);
  return null;
}

/** Follows this device's tickets whatever screen is showing, so that a call is never missed. */
export function CallWatch({ onCalled }: Props): ReactNode {
  return useCached(held)?.map(({ secret }) => <OneWatch key={secret} secret={secret} onCalled={onCalled} />);
}
