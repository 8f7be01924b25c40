import { useLingui } from '@lingui/react/macro';
import { Store } from 'lucide';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { Venue } from '../../api/contract';
import { activeTicketAt } from '../../api/held-tickets';
import type { VenueKey } from '../../api/links';
import { recentVenue } from '../../api/recent-venues';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Failed, Loading } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { StaleNotice } from '../../ui/stale-notice';
import { useVenue, type VenueSource } from '../venue/use-venue';
import { joinRefusal, VenueSummary, WhyNotNow } from '../venue/venue-summary';
import { JoinForm } from './join-form';

interface Props extends VenueSource {
  onTicket: (secret: string) => void;
  onVenue: (branchId: string) => void;
}

/** Scanning again opens the ticket that this device already holds here. True while that looks likely. */
function useHeldTicket(branchId: string, { loadApi, onTicket }: Props): boolean {
  const [isLikely, setLikely] = useState(() => activeTicketAt(branchId) !== undefined);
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

/** A guest who scanned a short while ago is still at the venue, and has as long as they need to type. */
function wayIn(key: VenueKey): VenueKey {
  const scan = recentVenue(key)?.scan;
  return scan && key.branch_id ? { join_code: scan.joinCode } : key;
}

function JoinAtVenue({ venue, offline, ...props }: Props & { venue: Venue; offline: boolean }): ReactElement {
  const { t } = useLingui();
  const [key] = useState(() => wayIn(props.venueKey));
  const refusal = joinRefusal(venue, key.join_code !== undefined);

  if (useHeldTicket(venue.id, props)) return <Loading />;
  return (
    <>
      <VenueSummary venue={venue} lengthLabel={t`Ahead of you`} />
      <WhyNotNow venue={venue} refusal={refusal} />
      <JoinForm {...props} venueKey={key} disabled={offline || refusal !== undefined} />
      <Button kind="quiet" icon={Store} label={t`Venue details`} onPress={() => props.onVenue(venue.id)} />
    </>
  );
}

export function JoinScreen(props: Props): ReactElement {
  const { venueName } = useFormat();
  const { venue, updatedAt, problem, retry } = useVenue(props);

  if (!venue) return <Screen>{problem ? <Failed code={problem} onRetry={retry} /> : <Loading />}</Screen>;
  return (
    <Screen tabTitle={venueName(venue)}>
      <StaleNotice updatedAt={updatedAt} offline={problem !== undefined} />
      <JoinAtVenue {...props} venue={venue} offline={problem !== undefined} />
    </Screen>
  );
}
