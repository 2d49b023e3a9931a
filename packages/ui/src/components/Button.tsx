import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions } from 'react-native';
import { makeStyles, useColors } from '../theme/theme';
import { LARGE_TEXT_SCALE, radius, size, space, type Tone } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Layout';
import { Text } from './Text';

type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with the other buttons in it. */
  grow?: boolean;
  testID?: string;
}

const toneOfKind: Record<ButtonKind, Tone> = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  danger: 'danger',
};

/** Below this width for each, a bar's buttons take smaller type and equal shares. */
const ROOMY_BUTTON_WIDTH = 124;
const IsCrowded = createContext(false);

/** Buttons that keep to one row, where height is scarce. Large system text wraps them after all. */
export function ButtonBar({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const widthEach = width / Children.toArray(children).length;
  return (
    <IsCrowded value={widthEach < ROOMY_BUTTON_WIDTH && fontScale < LARGE_TEXT_SCALE}>
      <Row wrap align="stretch">
        {children}
      </Row>
    </IsCrowded>
  );
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  busy = false,
  disabled = false,
  grow,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isCrowded = useContext(IsCrowded);
  const tone = toneOfKind[kind];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        kind === 'primary' ? styles.filled : kind !== 'quiet' && styles.outlined,
        grow && styles.grow,
        isCrowded && styles.crowded,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant={isCrowded ? 'label' : 'strong'} tone={tone} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'testID'> {
  icon: IconName;
  tone?: Tone;
}

/** The label is for screen readers. */
export function IconButton({
  icon,
  label,
  tone,
  onPress,
  disabled,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.iconButton,
        pressed && styles.iconPressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: size.target + space.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.regular,
  },
  filled: { backgroundColor: colors.accent, paddingHorizontal: space.lg },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  grow: { flexGrow: 1 },
  crowded: { flexBasis: 0, paddingHorizontal: 3 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
  iconButton: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.regular,
  },
  iconPressed: { backgroundColor: colors.sunken },
}));
