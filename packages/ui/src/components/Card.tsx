import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, PaletteContext } from '../theme/theme';
import { radius, slabPalette, space } from '../theme/tokens';
import { Stack, type StackProps } from './Layout';
import { Heading } from './Text';

interface CardProps extends StackProps {
  title?: string;
  /** For tables and lists, whose rows reach the card's edges. */
  flush?: boolean;
}

export function Card({ title, flush, style, children, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      gap={flush ? 'none' : 'md'}
      {...rest}
      style={[styles.card, !flush && styles.padded, style]}
    >
      {title !== undefined && <Heading style={flush && styles.flushTitle}>{title}</Heading>}
      {children}
    </Stack>
  );
}

/** The dark panel that holds a screen's answer. Whatever is inside takes the colours to match. */
export function Slab({ style, children, ...rest }: StackProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack {...rest} style={[styles.slab, styles.padded, style]}>
      <PaletteContext value={slabPalette}>{children}</PaletteContext>
    </Stack>
  );
}

export function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: radius.regular,
    overflow: 'hidden',
  },
  slab: { backgroundColor: colors.slab, borderRadius: radius.regular },
  padded: { padding: space.lg },
  flushTitle: { paddingHorizontal: space.lg, paddingVertical: space.md },
  rule: { height: 1, backgroundColor: colors.rule },
}));
