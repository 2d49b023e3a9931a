import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/theme';
import { radius, size, space, washOf, type WashTone } from '../../theme/tokens';

interface StripProps {
  headline: string;
  detail: string;
  tone: WashTone;
  icon: IconName;
  actionIcon: IconName;
  onPress(): void;
  /** Goes on the headline. */
  testID: string;
}

/** One line high, so that it takes little from Live Race through a night with no signal. */
export function Strip({
  headline,
  detail,
  tone,
  icon,
  actionIcon,
  onPress,
  testID,
}: StripProps): ReactElement {
  const backgroundColor = washOf(useColors(), tone);
  return (
    <View role="status" aria-live="polite">
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [styles.strip, { backgroundColor }, pressed && styles.pressed]}
      >
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="strong" testID={testID}>
            {headline}
          </Text>
          <Text variant="small" testID={`${testID}.detail`}>
            {detail}
          </Text>
        </View>
        <Icon name={actionIcon} tone={tone} size={18} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.regular,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  pressed: { opacity: 0.7 },
});
