import type { CommandOf } from '@pace/core/sync/commands';
import type { RefusedWrite } from '@pace/core/sync/retry';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Rule } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { useAccount } from '../../hooks/useClient';
import { useUnits } from '../../hooks/useUnits';
import { space } from '../../theme/tokens';
import { describeDistance } from '../../wording';
import { DifferenceTable } from './DifferenceTable';
import { RefusedChoices } from './RefusedChoices';
import { describeCommand } from './wording';

function BothVersions({ edit }: { edit: CommandOf<'plan.edit'> }) {
  const saved = useAtomValue(useAccount().plans.planAtom(edit.plan_id));
  if (saved.state === 'ready')
    return <DifferenceTable mine={edit.content} saved={saved.value.plan} />;
  if (saved.state === 'loading') return null;
  return <Text style={styles.padded}>The saved plan has been deleted since.</Text>;
}

function RefusedCard({ write }: { write: RefusedWrite }) {
  const { commands, refusal, seenPlan } = write;
  const units = useUnits();
  const [first] = commands;
  const hasSavedVersion = first?.type === 'plan.edit' && refusal.reason !== 'plan_gone';
  return (
    <Card flush testID="changes.refused">
      <Stack gap="xs" style={styles.padded}>
        <Heading>{seenPlan.name}</Heading>
        <Text variant="small" tone="quiet">
          {seenPlan.course.race_name} · {describeDistance(seenPlan.course, units)}
        </Text>
        <Text tone="caution" testID="changes.reason">
          {refusal.message}
        </Text>
      </Stack>
      <Rule />
      {hasSavedVersion ? (
        <BothVersions edit={first} />
      ) : (
        <Stack gap="xs" style={styles.padded}>
          <Text variant="label" tone="quiet">
            Not saved
          </Text>
          {commands.map((command) => (
            <Text key={command.id} testID="changes.command">
              {describeCommand(command, seenPlan)}
            </Text>
          ))}
        </Stack>
      )}
      <Rule />
      <Stack style={styles.padded}>
        <RefusedChoices write={write} />
      </Stack>
    </Card>
  );
}

/** Every write that the server refused: what it was, why, and what can be done about it. */
export function RefusedList(): ReactElement {
  const writes = useAtomValue(useAccount().sync.refusedAtom);
  return (
    <>
      {writes.map((write) => (
        <RefusedCard key={write.id} write={write} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ padded: { padding: space.lg } });
