import type { Follow, FollowedRunner } from '@pace/client/following/types';
import { formatPlanClock } from '@pace/core/plan/table';
import { formatWindow, hasWindowPassed } from '@pace/core/race/outlook';
import { formatShareCode } from '@pace/core/sharing/links';
import { NOT_SHARED_MESSAGE } from '@pace/core/sharing/protocol';
import { formatDelta } from '@pace/core/time/format';
import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { useRowStyles } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useClient } from '../../hooks/useClient';
import { space } from '../../theme/tokens';
import { deltaTone, describePhase } from '../race/wording';
import { useWatchedRace } from './useWatchedRace';
import { describeStaleness } from './wording';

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
    <Card flush style={styles.fill}>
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

/** A change to the list does not draw its runners again. */
const LiveSummary = memo(function LiveSummary({ follow }: { follow: Follow }): ReactElement {
  const runner = useAtomValue(useClient().following.runnerAtom(follow));
  if (runner.state !== 'ready') return <Absence follow={follow} state={runner.state} />;
  return <Summary runner={runner.value} isCrew={follow.kind === 'crew'} />;
});

function Absence({
  follow,
  state,
}: {
  follow: Follow;
  state: keyof typeof ABSENCES;
}): ReactElement {
  return (
    <View style={styles.title}>
      <Text variant="heading">
        {follow.kind === 'crew' ? 'Crew link' : formatShareCode(follow.token)}
      </Text>
      <Text variant="small" tone="quiet">
        {ABSENCES[state]}
      </Text>
    </View>
  );
}

/** Four lines, so that six runners fit a phone's screen. */
function Summary({ runner, isCrew }: { runner: FollowedRunner; isCrew: boolean }): ReactElement {
  const {
    progress,
    outlook: { next },
    now,
  } = useWatchedRace(runner);
  const { plan, last } = progress;
  const staleness = describeStaleness(runner, now);
  return (
    <>
      <View style={styles.title}>
        <Row wrap style={styles.tight}>
          <Text variant="heading" testID="following.row.name">
            {runner.view.runner_name}
          </Text>
          {last && last.deltaMin !== null && (
            <Text variant="strong" tone={deltaTone(last.deltaMin)} testID="following.row.delta">
              {formatDelta(last.deltaMin)}
            </Text>
          )}
          {isCrew && <Badge icon="crew" label="Crew" />}
          {staleness && <Badge tone="caution" icon="offline" label={staleness} />}
        </Row>
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {describePhase(progress, now)} · {plan.course.race_name}
        </Text>
      </View>
      {last && (
        <Place
          label="Last"
          name={last.station.name}
          time={formatPlanClock(last.arrival.at, progress)}
          testID="following.row.last"
        />
      )}
      {next && (
        <Place
          label={hasWindowPassed(next, now) ? 'Due' : 'Next'}
          name={next.row.station.name}
          time={formatWindow(next, progress)}
          testID="following.row.next"
        />
      )}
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
    <Row align="baseline">
      <Text variant="label" tone="quiet" style={styles.label}>
        {label}
      </Text>
      <Stack grow>
        <Text variant="strong" testID={testID}>
          {name}
        </Text>
      </Stack>
      <Text variant="small" align="right" style={styles.time}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm, gap: 2 },
  title: { paddingRight: space.xxl },
  tight: { rowGap: 0 },
  label: { minWidth: space.xxl, flexShrink: 0 },
  time: { maxWidth: '45%' },
  corner: { position: 'absolute', top: 0, right: 0 },
});
