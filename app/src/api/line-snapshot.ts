import type { Broadcast } from './contract';

export type LineSnapshot = Broadcast<'line'>;

export interface Standing {
  position: number;
  waitMinutes: number;
}

function positionOf(number: number, order: string): number | undefined {
  let ahead = 0;
  for (const run of order.split(',')) {
    const [first = 0, last = first] = run.split('-').map(Number);
    if (number >= first && number <= last) return ahead + number - first + 1;
    ahead += last - first + 1;
  }
  return undefined;
}

function waitAt(position: number, { waits, wait_step }: LineSnapshot): number {
  const next = Math.max(
    1,
    waits.findIndex(([tabled]) => tabled >= position),
  );
  const [[fromPosition, fromWait] = [0, 0], [toPosition, toWait] = [1, 0]] = waits.slice(next - 1);
  const exact = fromWait + ((toWait - fromWait) * (position - fromPosition)) / (toPosition - fromPosition);
  // Rounded as the database rounds, so that both give the same figure.
  return Math.ceil(Number(exact.toFixed(4)) / wait_step) * wait_step;
}

/** Undefined when that number is not waiting. */
export function standingIn(snapshot: LineSnapshot, number: number): Standing | undefined {
  const position = positionOf(number, snapshot.order);
  return position === undefined ? undefined : { position, waitMinutes: waitAt(position, snapshot) };
}
