import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useColors } from '../theme/theme';
import { fonts, radius, size, space, typeScale } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where the row or an icon already names the field. */
  hideLabel?: boolean;
  hint?: string;
  /** Shown under the field, with the test id `<testID>.error`. */
  error?: string | null;
  icon?: IconName;
  /** A unit or a button inside the field's end. */
  trailing?: ReactNode;
  /** For the one figure that a screen is about. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

const IS_WEB = Platform.OS === 'web';

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  large,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const messageId = useId();
  const [hasFocus, setHasFocus] = useState(false);
  const message = error || hint;
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" tone="quiet">
          {label}
        </Text>
      )}
      <View style={[styles.box, hasFocus && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="quiet" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={1.6}
          {...input}
          // react-native-web selects on a timer, which can swallow the first digit of a fast typist.
          selectTextOnFocus={selectTextOnFocus && !IS_WEB}
          onFocus={(event) => {
            if (selectTextOnFocus && IS_WEB)
              (event.target as unknown as { select(): void }).select();
            setHasFocus(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          style={[styles.input, large && styles.large, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {message ? (
        <Text
          id={messageId}
          variant="small"
          tone={error ? 'danger' : 'quiet'}
          role={error ? 'alert' : undefined}
          testID={error && input.testID ? `${input.testID}.error` : undefined}
        >
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.regular,
  },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
    // The box draws the focus ring, around the icon and the trailing part too.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontFamily: fonts.display, fontSize: typeScale.title.fontSize },
  multiline: { minHeight: 2 * size.target, textAlignVertical: 'top' },
}));
