import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../theme/theme';
import { typeScale, type TextVariant, type Tone } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

/** Type that is large already grows less, so that a time still fits on one line. */
const maxGrowth: Partial<Record<TextVariant, number>> = { hero: 1.15, title: 1.3, figure: 1.5 };

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={maxGrowth[variant] ?? 2}
      {...rest}
      style={[styles.base, styles[variant], { color, textAlign: align }, style]}
    />
  );
}

/** A section's heading. The screen's own title is level 1. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  ...typeScale,
});
