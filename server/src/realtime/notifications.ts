import pRetry from 'p-retry';
import pg from 'pg';
import { logFailure } from '../log.ts';

interface Handlers {
  onMessage: (topic: string, message: string) => void;
  /** Messages sent while the connection was down are lost. */
  onResumed: () => void;
}

/** Receives what `realtime.send` sends, and reconnects by itself. Returns the stop. */
export async function listenForBroadcasts(url: string, handlers: Handlers): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  let client: pg.Client;

  async function connect(): Promise<void> {
    let message = '';
    client = new pg.Client({ connectionString: url, keepAlive: true, application_name: 'virtual-queue broadcasts' });
    client.on('error', (error) => logFailure('lost the broadcast connection', error));
    client.on('notification', ({ payload = '' }) => {
      const [, partsToCome, topic = '', part = ''] = /^\S+ (\d+) (\S+) (.*)$/s.exec(payload) ?? [];
      message += part;
      if (partsToCome !== '0') return;
      handlers.onMessage(topic, message);
      message = '';
    });
    await client.connect();
    await client.query('listen realtime');

    client.once('end', () => {
      const forever = { retries: Infinity, minTimeout: 100, maxTimeout: 1000, signal: stopping.signal };
      // It rejects only when stopping.
      pRetry(connect, forever).then(handlers.onResumed, () => undefined);
    });
  }

  await connect();
  return async () => {
    stopping.abort();
    await client.end();
  };
}
