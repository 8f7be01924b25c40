export function serverOrigin(): string {
  return location.origin;
}
