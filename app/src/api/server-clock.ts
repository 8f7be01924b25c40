let offsetMs = 0;

/** The server's time in epoch milliseconds. A phone's own clock may be minutes wrong. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

/** Corrects the clock only as far as a reply proves it wrong, so that a slow reply cannot skew it. */
export function learnServerTime(reply: unknown, sentAt: number): void {
  const stamped = Date.parse((reply as { server_time?: string } | null)?.server_time ?? '');
  if (stamped) offsetMs = Math.min(Math.max(offsetMs, stamped - Date.now()), stamped - sentAt);
}
