import { createHmac, randomBytes, webcrypto } from 'node:crypto';
import type { Database } from '../database/database.ts';

export interface Keys {
  /** Public. It tells this server's clients from another's. */
  publishableKey: string;
  tokenKey: webcrypto.CryptoKey;
  /** A keyed hash. `purpose` keeps one use from standing in for another. */
  mac: (purpose: string, text: string) => string;
}

/** Makes the keys on first start. */
export async function loadKeys({ owner }: Database): Promise<Keys> {
  const { rows } = await owner.query(
    `insert into auth.server_keys (publishable_key, secret) values ($1, $2)
     on conflict (id) do update set id = true returning publishable_key, secret`,
    [`sb_publishable_${randomBytes(16).toString('hex')}`, randomBytes(32).toString('hex')],
  );
  const stored = rows[0] as { publishable_key: string; secret: string };

  const mac = (purpose: string, text: string): string =>
    createHmac('sha256', stored.secret).update(`${purpose}\n${text}`).digest('base64url');
  const tokenKey = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(mac('access tokens', ''), 'base64url'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return { publishableKey: stored.publishable_key, tokenKey, mac };
}
