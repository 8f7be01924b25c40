import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { sessionStore } from '../platform/cache';
import { type Config, loadConfig } from './config';

let client: SupabaseClient | undefined;

export function clientFor({ supabaseUrl, supabaseKey }: Config): SupabaseClient {
  client ??= createClient(supabaseUrl, supabaseKey, {
    // A ticket's link has a secret after its `#`, which is not a sign-in.
    auth: { storage: sessionStore, storageKey: 'session', detectSessionInUrl: false },
  });
  return client;
}

export function getClient(): Promise<SupabaseClient> {
  return loadConfig().then(clientFor);
}
