import { useLingui } from '@lingui/react/macro';
import { Clock } from 'lucide';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import type { Venue } from '../../api/contract';
import { heldTickets } from '../../api/held-tickets';
import { isConnectionProblem } from '../../api/refusal';
import { useRefusalSentence } from '../../i18n/refusals';
import { useFormat } from '../../i18n/use-format';
import { Failed, Loading } from '../../ui/message';
import { Notice, RefusalNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { JoinForm } from './join-form';
import { type LoadJoinApi, useVenue } from './use-venue';
import { VenueSummary } from './venue-summary';

interface Props {
  joinCode: string;
  firstRead?: Promise<Venue>;
  loadApi: LoadJoinApi;
  onTicket: (secret: string) => void;
}

function WhyNotNow({ venue }: { venue: Venue }): ReactNode {
  const { t } = useLingui();
  const { weekdayAndTime } = useFormat();
  const sentence = useRefusalSentence();
  if (!venue.join_refusal) return null;

  const opening = venue.opens_at && weekdayAndTime(venue.opens_at, venue.timezone);
  return (
    <Notice tone="warning" icon={Clock}>
      {opening ? t`The queue is closed. It opens ${opening}.` : sentence(venue.join_refusal)}
    </Notice>
  );
}

/** Scanning again opens the ticket that this device already holds here. True until that is settled. */
function useHeldTicket(branchId: string, { loadApi, onTicket }: Props): boolean {
  const [held, setHeld] = useState(() => heldTickets().find(({ ticket }) => ticket.branch_id === branchId));
  const open = useRef(onTicket);

  useEffect(() => {
    if (!held) return;
    void loadApi()
      .then((api) => api.isStillActive(held))
      .catch(() => true)
      .then((isActive) => (isActive ? open.current(held.secret) : setHeld(undefined)));
  }, [held, loadApi]);
  return held !== undefined;
}

function JoinAtVenue({ venue, problem, ...props }: Props & { venue: Venue; problem?: string }): ReactElement {
  if (useHeldTicket(venue.id, props)) return <Loading />;
  return (
    <>
      <VenueSummary venue={venue} />
      {problem ? <RefusalNotice code={problem} /> : <WhyNotNow venue={venue} />}
      <JoinForm {...props} disabled={Boolean(problem ?? venue.join_refusal)} />
    </>
  );
}

export function JoinScreen(props: Props): ReactElement {
  const { venueName } = useFormat();
  const { venue, problem, retry } = useVenue(props.joinCode, props.loadApi, props.firstRead);

  if (!venue || (problem && !isConnectionProblem(problem))) {
    return <Screen>{problem ? <Failed code={problem} onRetry={retry} /> : <Loading />}</Screen>;
  }
  return (
    <Screen tabTitle={venueName(venue)}>
      <JoinAtVenue {...props} venue={venue} problem={problem} />
    </Screen>
  );
}
