import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Checkable } from './Checkable';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Labelled {
  label: string;
  detail?: string;
}

function ChoiceLabel({ label, detail }: Labelled): ReactElement {
  return (
    <Stack gap="none" grow>
      <Text>{label}</Text>
      {detail !== undefined && (
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      )}
    </Stack>
  );
}

interface OnOffProps extends Labelled {
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({ label, detail, onChange, ...rest }: OnOffProps): ReactElement {
  const styles = useStyles();
  return (
    <Checkable role="checkbox" onPress={() => onChange(!rest.checked)} style={styles.row} {...rest}>
      <View style={[styles.mark, rest.checked && styles.filled]}>
        {rest.checked && <Icon name="check" tone="onAccent" size={18} />}
      </View>
      <ChoiceLabel label={label} detail={detail} />
    </Checkable>
  );
}

/** For a setting that takes effect at once. The whole row is the target. */
export function Toggle({ label, detail, onChange, ...rest }: OnOffProps): ReactElement {
  const styles = useStyles();
  return (
    <Checkable role="switch" onPress={() => onChange(!rest.checked)} style={styles.row} {...rest}>
      <ChoiceLabel label={label} detail={detail} />
      <View style={[styles.track, rest.checked && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Checkable>
  );
}

export interface OneOfProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (Labelled & { value: Value })[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Each option gets `<testID>.<value>`. */
  testID?: string;
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: OneOfProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Checkable
          key={option.value}
          role="radio"
          checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.row}
          testID={testID && `${testID}.${option.value}`}
        >
          <View style={[styles.mark, styles.round, option.value === value && styles.ringed]} />
          <ChoiceLabel label={option.label} detail={option.detail} />
        </Checkable>
      ))}
    </View>
  );
}

const MARK_SIZE = 24;

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.small,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  round: { borderRadius: MARK_SIZE / 2 },
  ringed: { borderColor: colors.accent, borderWidth: 7 },
  track: {
    width: 2 * MARK_SIZE + 2,
    padding: 3,
    borderRadius: MARK_SIZE,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    backgroundColor: colors.surface,
  },
}));
