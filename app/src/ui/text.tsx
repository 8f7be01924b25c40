import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { alignStart } from '../platform/language';
import { type Tone, usePalette } from './theme';
import { typeScale } from './tokens';

export type Ink = Tone | 'ink' | 'onAccent';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  ink?: Ink;
  centred?: boolean;
  headingLevel?: 1 | 2;
}

export function Text({ variant = 'body', ink = 'ink', centred, headingLevel, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const { fontSize, fontWeight, leading } = typeScale[variant];
  const isFigure = variant === 'hero' || variant === 'figure';
  // Arabic letters reach further above and below the line.
  const extraLeading = useFormat().locale === 'ar' && !isFigure ? 0.2 : 0;

  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      // A figure is large already, and must fit its ring.
      maxFontSizeMultiplier={isFigure ? 1.2 : undefined}
      {...props}
      style={[
        { fontSize, fontWeight, lineHeight: Math.round(fontSize * (leading + extraLeading)), color: palette[ink] },
        { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
        centred ? { textAlign: 'center' } : alignStart,
        style,
      ]}
    />
  );
}
