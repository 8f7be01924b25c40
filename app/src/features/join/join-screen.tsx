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

/** Scanning again opens the ticket that this device already holds here. True while that looks likely. */
function useHeldTicket(branchId: string, { loadApi, onTicket }: Props): boolean {
  const [isLikely, setLikely] = useState(() => heldTickets().some(({ ticket }) => ticket.branch_id === branchId));
  const open = useRef(onTicket);

  useEffect(() => {
    let isShown = true;
    void loadApi()
      .then((api) => api.findActiveTicket(branchId))
      // Joining would find the ticket too.
      .catch(() => undefined)
      .then((secret) => (secret && isShown ? open.current(secret) : setLikely(false)));
    return () => void (isShown = false);
  }, [branchId, loadApi]);
  return isLikely;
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
