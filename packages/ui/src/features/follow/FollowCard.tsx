import type { Follow, FollowedRunner } from '@pace/client/following/types';
import { formatPlanClock } from '@pace/core/plan/table';
import { formatWindow, hasWindowPassed } from '@pace/core/race/outlook';
import { formatShareCode } from '@pace/core/sharing/links';
import { NOT_SHARED_MESSAGE } from '@pace/core/sharing/protocol';
import { formatDelta } from '@pace/core/time/format';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { useRowStyles } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useClient } from '../../hooks/useClient';
import { space } from '../../theme/tokens';
import { deltaTone } from '../race/wording';
import { PhaseBadge } from './PhaseBadge';
import { useWatchedRace } from './useWatchedRace';
import { describeRace, describeStaleness } from './wording';

const ABSENCES = {
  loading: 'Loading…',
  offline: 'Connect once to load this runner',
  failed: 'Cannot be loaded just now',
  missing: NOT_SHARED_MESSAGE,
};

interface FollowCardProps {
  follow: Follow;
  onOpen(): void;
  onRemove(): void;
}

export function FollowCard({ follow, onOpen, onRemove }: FollowCardProps): ReactElement {
  const { pressed: pressedStyle } = useRowStyles();
  return (
    <Card flush>
      <Pressable
        role="button"
        onPress={() => onOpen()}
        style={({ pressed }) => [styles.body, pressed && pressedStyle]}
        testID="following.row"
      >
        {follow.status === 'following' ? (
          <LiveSummary follow={follow} />
        ) : (
          <Absence follow={follow} state="missing" />
        )}
      </Pressable>
      <View style={styles.corner}>
        <IconButton
          icon="close"
          tone="quiet"
          label="Stop following"
          onPress={onRemove}
          testID="following.remove"
        />
      </View>
    </Card>
  );
}

function LiveSummary({ follow }: { follow: Follow }): ReactElement {
  const runner = useAtomValue(useClient().following.runnerAtom(follow));
  if (runner.state !== 'ready') return <Absence follow={follow} state={runner.state} />;
  return <Summary runner={runner.value} isCrew={follow.kind === 'crew'} />;
}

function Absence({
  follow,
  state,
}: {
  follow: Follow;
  state: keyof typeof ABSENCES;
}): ReactElement {
  const name = follow.kind === 'crew' ? 'Crew link' : formatShareCode(follow.token);
  return <Title name={name} detail={ABSENCES[state]} />;
}

function Title({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <View style={styles.title}>
      <Text variant="figure" testID="following.row.name">
        {name}
      </Text>
      <Text variant="small" tone="quiet">
        {detail}
      </Text>
    </View>
  );
}

function Summary({ runner, isCrew }: { runner: FollowedRunner; isCrew: boolean }): ReactElement {
  const race = useWatchedRace(runner);
  const { progress, now } = race;
  const [{ last }, { next }] = [progress, race.outlook];
  const staleness = describeStaleness(runner, now);
  return (
    <>
      <Title name={runner.view.runner_name} detail={describeRace(progress)} />
      <Row wrap>
        <PhaseBadge race={race} testID="following.row.phase" />
        {isCrew && <Badge icon="crew" label="Crew link" />}
        {staleness && <Badge tone="caution" icon="offline" label={staleness} />}
        {last && last.deltaMin !== null && (
          <Text variant="strong" tone={deltaTone(last.deltaMin)} testID="following.row.delta">
            {formatDelta(last.deltaMin)}
          </Text>
        )}
      </Row>
      <Row gap="md" align="flex-start">
        {last && (
          <Place
            label="Last seen"
            name={last.station.name}
            time={formatPlanClock(last.arrival.at, progress)}
            testID="following.row.last"
          />
        )}
        {next && (
          <Place
            label={hasWindowPassed(next, now) ? 'Next · no word yet' : 'Next, likely'}
            name={next.row.station.name}
            time={formatWindow(next, progress)}
            testID="following.row.next"
          />
        )}
      </Row>
    </>
  );
}

function Place({
  label,
  name,
  time,
  testID,
}: Record<'label' | 'name' | 'time' | 'testID', string>): ReactElement {
  return (
    <Stack gap="none" grow>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant="strong" testID={testID}>
        {name}
      </Text>
      <Text>{time}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: space.md, gap: space.sm },
  title: { paddingRight: space.xxl },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
