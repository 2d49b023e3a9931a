import { Children, type ReactElement, type ReactNode } from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { makeStyles, styleForEach } from '../theme/theme';
import { LARGE_TEXT_SCALE, typeScale, type TextVariant, type Tone } from '../theme/tokens';
import { keepTimesWhole } from './keepTimesWhole';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

/** Type that is large already grows less, so that a time still fits on one line. */
const maxGrowth: Partial<Record<TextVariant, number>> = { hero: 1.15, title: 1.3, figure: 1.5 };

function typeset(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return Children.map(children, typeset);
  const fits = typeof children === 'string' && PixelRatio.getFontScale() < LARGE_TEXT_SCALE;
  return fits ? keepTimesWhole(children) : children;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const tones = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxGrowth[variant] ?? 2}
      {...rest}
      style={[styles.base, styles[variant], tones[tone], align && styles[align], style]}
    >
      {typeset(children)}
    </NativeText>
  );
}

/** A section's heading. The screen's own title is level 1. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  ...typeScale,
});

const useToneStyles = makeStyles((colors) => styleForEach(colors, (color) => ({ color })));
