import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { size, space, type Tone } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Stack } from './Layout';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the arrow of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
}

/** A row of a flush `Card` or of a menu in a flush `Dialog`. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const styles = useRowStyles();
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'quiet'} />}
      <Stack gap="none" grow>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing ?? (onPress && <Icon name="forward" tone="quiet" />)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID={testID}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

/** For rows with content of their own. */
export const useRowStyles = makeStyles((colors) => ({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    // Hides the first row's rule under the card's own edge.
    marginTop: -1,
    // The card would clip a focus ring outside the row.
    outlineOffset: -3,
  },
  pressed: { backgroundColor: colors.sunken },
}));
