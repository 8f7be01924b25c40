import { loadConfig } from './config';
import type { Venue } from './contract';
import { refusalFrom, type RpcError } from './refusal';
import { learnServerTime } from './server-clock';
import { withTimeLimit } from './time-limit';

/** A plain request, since it needs no session and must not wait for supabase-js to load. */
export function fetchVenue(joinCode: string): Promise<Venue> {
  return withTimeLimit(async (signal) => {
    const { supabaseUrl, supabaseKey } = await loadConfig();
    const sentAt = Date.now();
    const response = await fetch(`${supabaseUrl}/rest/v1/rpc/get_venue`, {
      method: 'POST',
      headers: { apikey: supabaseKey, 'Content-Type': 'application/json' },
      body: JSON.stringify({ join_code: joinCode }),
      signal,
    });
    const reply: unknown = await response.json();
    if (!response.ok) throw refusalFrom(response.status, reply as RpcError);
    learnServerTime(reply, sentAt);
    return reply as Venue;
  });
}
