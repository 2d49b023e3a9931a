import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Slab } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { Row, Stack } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { Ridge } from './Ridge';

const HEADLINE = 'Know when you’ll reach every aid station.';

const POINTS: { icon: IconName; text: string }[] = [
  { icon: 'mountain', text: 'Pick a race and a goal. Get splits from its real finishers.' },
  { icon: 'offline', text: 'Check in with one tap on race day, with or without signal.' },
  { icon: 'crew', text: 'Your crew sees where you are, and when to expect you.' },
];

export function CompactPitch(): ReactElement {
  return (
    <Slab gap="none" style={styles.slab}>
      <Stack gap="sm" style={styles.compactWords}>
        <Logo />
        <Text variant="title">{HEADLINE}</Text>
        <Text tone="quiet">
          Splits from real finishers, offline check-ins and a live view for crew.
        </Text>
      </Stack>
      <Ridge height={92} />
    </Slab>
  );
}

export function WidePitch(): ReactElement {
  return (
    <Slab grow style={styles.slab}>
      <Stack gap="xxl" style={styles.wideWords}>
        <Logo />
        <Text variant="hero">{HEADLINE}</Text>
        <Stack gap="lg">
          {POINTS.map(({ icon, text }) => (
            <Row key={icon} gap="md">
              <Icon name={icon} tone="quiet" size={22} />
              <Text>{text}</Text>
            </Row>
          ))}
        </Stack>
      </Stack>
      <Ridge height={290} />
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: { padding: 0, overflow: 'hidden', justifyContent: 'space-between' },
  compactWords: { padding: space.lg, paddingBottom: space.sm },
  wideWords: { padding: space.xxl + space.lg, paddingBottom: space.lg, maxWidth: 640 },
});
