import { useEffect, useMemo, useState } from 'react';
import type { Venue } from '../../api/contract';
import { fetchVenue } from '../../api/fetch-venue';
import { codeOf } from '../../api/refusal';
import type * as JoinApi from './join-api';

export type LoadJoinApi = () => Promise<typeof JoinApi>;

interface Known {
  venue?: Venue;
  /** Why the last read failed. */
  problem?: string;
}

/** A venue's live status. `firstRead` is a request that is already on its way. */
export function useVenue(
  joinCode: string,
  loadApi: LoadJoinApi,
  firstRead?: Promise<Venue>,
): Known & { retry: () => void } {
  const [known, setKnown] = useState<Known>({});
  const [reading, setReading] = useState(() => firstRead ?? fetchVenue(joinCode));

  const listener = useMemo(
    () => ({
      onVenue: (fresh: Venue) =>
        setKnown(({ venue }) => ({ venue: venue && venue.version > fresh.version ? venue : fresh })),
      onFailure: (problem: string) => setKnown(({ venue }) => ({ venue, problem })),
    }),
    [],
  );

  useEffect(() => {
    reading.then(listener.onVenue, (error: unknown) => listener.onFailure(codeOf(error)));
  }, [reading, listener]);

  const branchId = known.venue?.id;
  useEffect(() => {
    if (!branchId) return;
    const watching = loadApi().then(
      (api) => api.watchVenue(joinCode, branchId, listener),
      // Until the code for live updates loads, the status is asked for now and then.
      () => {
        const timer = setInterval(() => setReading(fetchVenue(joinCode)), 5000);
        return () => clearInterval(timer);
      },
    );
    return () => void watching.then((stop) => stop());
  }, [joinCode, branchId, loadApi, listener]);

  function retry(): void {
    setKnown({});
    setReading(fetchVenue(joinCode));
  }
  return { ...known, retry };
}
