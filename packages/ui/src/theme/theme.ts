import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightPalette, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(lightPalette);

export function useColors(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for styles that depend on the palette. Each palette's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}

/** A sheet's styles are compiled once, and an inline style again for every element that has it. */
export function styleForEach<Name extends string, Value, Style>(
  tokens: Record<Name, Value>,
  toStyle: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(tokens).map(([name, value]) => [name, toStyle(value)]);
  return Object.fromEntries(styles);
}
