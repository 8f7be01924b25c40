import type { ReactNode } from 'react';
import { CorrectSheet } from './correct-sheet';
import { FindSheet } from './find-sheet';
import type { ConsoleSheet } from './open-sheet';
import { WalkInSheet } from './walk-in-sheet';

interface Props {
  sheet: ConsoleSheet | undefined;
  branchId: string;
  onClose: () => void;
}

export function ConsoleSheets({ sheet, ...props }: Props): ReactNode {
  if (sheet === 'walkIn') return <WalkInSheet {...props} />;
  if (sheet === 'find') return <FindSheet {...props} />;
  return sheet && <CorrectSheet ticket={sheet} onClose={props.onClose} />;
}
