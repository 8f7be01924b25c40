import { serverOrigin } from '../platform/server-origin';
import { Refusal } from './refusal';
import { withTimeLimit } from './time-limit';

export interface Config {
  supabaseUrl: string;
  supabaseKey: string;
  /** The origin that QR codes hold. */
  publicUrl: string;
  signInCodes: 'email' | 'terminal';
  /** Unset when there are no maps. */
  radar?: { url: string; key: string };
}

let loading: Promise<Config> | undefined;

/** Which backend to use. One build serves either host, so it is asked for, once. */
export function loadConfig(): Promise<Config> {
  const origin = serverOrigin();
  loading ??= withTimeLimit(async (signal): Promise<Config> => {
    const response = await fetch(`${origin}/config.json`, { signal });
    if (!response.ok) throw new Refusal('unreachable');
    const given = (await response.json()) as Pick<Config, 'supabaseUrl' | 'supabaseKey'>;
    return { publicUrl: origin, signInCodes: 'email', ...given };
  }).catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
