import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { usePalette } from './theme';
import { space } from './tokens';

export interface TableData {
  headings: string[];
  /** Each row's first cell names it. */
  rows: string[][];
}

interface Props extends TableData {
  label: string;
  /** Gives each row's name a line of its own, where names are long and the screen is narrow. */
  stacked?: boolean;
}

export function Table({ label, headings, rows, stacked }: Props): ReactElement {
  const { hairline } = usePalette();
  const line = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  } as const;
  const nameCell = stacked ? { width: '100%' } : { flex: 2 };
  const cell = (column: number): object =>
    column === 0 ? nameCell : { flex: 1, alignItems: stacked ? 'flex-start' : 'flex-end' };

  return (
    <View role="table" aria-label={label}>
      <View role="row" style={line}>
        {headings.map((heading, column) => (
          <View key={column} role="columnheader" style={cell(column)}>
            <Text variant="caption" ink="muted">
              {heading}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row, index) => (
        // A phone's screen reader has no tables, so each row reads as a sentence.
        <View
          key={index}
          role="row"
          accessible
          aria-label={row.map((value, column) => `${headings[column]}: ${value}`).join(', ')}
          style={[line, { borderTopWidth: 1, borderColor: hairline }]}
        >
          {row.map((value, column) => (
            <View key={column} role={column === 0 ? 'rowheader' : 'cell'} style={cell(column)}>
              <Text variant="caption" style={column === 0 && { fontWeight: '600' }}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
