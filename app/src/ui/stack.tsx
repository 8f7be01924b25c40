import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { usePalette } from './theme';
import { radius, space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes up the room that is left. */
  fill?: boolean;
}

export function Column({ gap, fill, centred, style, ...props }: Props & { centred?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[gap && { gap: space[gap] }, fill && { flex: 1 }, centred && { alignItems: 'center' }, style]}
    />
  );
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Card({ gap = 'md', style, ...props }: Props & { centred?: boolean }): ReactElement {
  const { paper, hairline } = usePalette();
  const look = { backgroundColor: paper, borderColor: hairline, borderWidth: 1, borderRadius: radius.card };
  return <Column {...props} gap={gap} style={[look, { padding: space.lg }, style]} />;
}
