import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { radius, space, washOf, type WashTone } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: WashTone;
  icon?: IconName;
  testID?: string;
}

/** Belongs in a `Row`, where it takes only the width of its label. */
export function Badge({ label, tone = 'quiet', icon, testID }: BadgeProps): ReactElement {
  const backgroundColor = washOf(useColors(), tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="label" tone={tone} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.small,
  },
});
