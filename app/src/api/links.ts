// Printed posters and shared links hold these paths, so they never change.

export function joinPath(joinCode: string): string {
  return `/j/${joinCode}`;
}

export function joinCodeIn(path: string): string | undefined {
  const code = /^\/j\/([^/?#]+)/.exec(path)?.[1];
  try {
    return code && decodeURIComponent(code);
  } catch {
    return code;
  }
}

/** The secret follows the `#`, which browsers never send to a server. */
export function ticketPath(secret: string): string {
  return `/t#${secret}`;
}
