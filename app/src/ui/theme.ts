import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Palette, palettes, widths } from './tokens';

export const PaletteContext = createContext(palettes.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useTwoColumns(): boolean {
  return useWindowDimensions().width >= widths.twoColumnsFrom;
}

/** A phone on its side, where what is stacked must go side by side. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 480 && width > height;
}

/** A colour that says something. Each has a soft ground that it reads well on. */
export type Tone = 'accent' | 'warning' | 'danger' | 'muted';

export function softGround(palette: Palette, tone: Tone): string {
  return tone === 'muted' ? palette.sunken : palette[`${tone}Soft`];
}
