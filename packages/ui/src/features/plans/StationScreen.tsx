import { hasSameSplits, readStationForm, stationFormOf } from '@pace/core/plan/forms';
import { planTable } from '@pace/core/plan/table';
import type { Plan } from '@pace/core/plan/types';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { NotReady } from '../../components/States';
import { WithPlan } from '../../components/WithPlan';
import type { ScreenProps } from '../../navigation/routes';
import { SaveBar } from './edit/SaveBar';
import { StationAnswer } from './edit/StationAnswer';
import { StationFields } from './edit/StationFields';
import { useDraft } from './edit/useDraft';
import { useEditPlan } from './useEditPlan';

export default function StationScreen({ navigation, route }: ScreenProps<'Station'>): ReactElement {
  return (
    <WithPlan planId={route.params.planId} title="Station">
      {({ plan }) => (
        <StationEditor
          key={plan.id}
          plan={plan}
          stationId={route.params.stationId}
          onMove={(stationId) => navigation.setParams({ stationId })}
        />
      )}
    </WithPlan>
  );
}

interface StationEditorProps {
  plan: Plan;
  stationId: string;
  onMove(stationId: string): void;
}

/** The draft spans every station, so the runner can work down the course and save once. */
const formsOf = (plan: Plan) => plan.splits.map(stationFormOf);

function StationEditor({ plan, stationId, onMove }: StationEditorProps): ReactElement {
  const { base, form: forms, update } = useDraft(plan, formsOf);
  const editPlan = useEditPlan(base);
  const readings = forms.map(readStationForm);
  const edited = { ...plan, splits: readings.map(({ split }) => split) };
  const table = planTable(edited);

  const index = table.rows.findIndex(({ station }) => station.id === stationId);
  const [row, form] = [table.rows[index], forms[index]];
  if (!row || !form) {
    return (
      <Screen title="Station">
        <NotReady loadable={{ state: 'missing' }} subject="this station" />
      </Screen>
    );
  }

  const mistyped = table.rows[readings.findIndex(({ errors }) => errors.stop ?? errors.drive)];
  const neighbours = [
    { label: 'Previous', to: table.rows[index - 1], testID: 'station.previous' },
    { label: 'Next', to: table.rows[index + 1], testID: 'station.next' },
  ];
  return (
    <Screen
      title={row.station.name}
      subtitle={`Station ${row.station.seq} of ${table.rows.length} · ${plan.name}`}
      footer={
        <SaveBar
          hasChanges={!hasSameSplits(edited, base)}
          problem={mistyped ? `Correct the time at ${mistyped.station.name} first.` : null}
          onSave={() => editPlan({ splits: edited.splits })}
          testID="station.save"
        >
          {neighbours.map(({ to, ...button }) => (
            <Button
              key={button.label}
              {...button}
              disabled={!to}
              onPress={() => to && onMove(to.station.id)}
            />
          ))}
        </SaveBar>
      }
      testID="station.screen"
    >
      <Columns
        firstShare={0.5}
        first={<StationAnswer course={plan.course} row={row} table={table} />}
        second={
          <StationFields
            key={stationId}
            plan={plan}
            station={row.station}
            form={form}
            onChange={(changed) =>
              update((all) => all.map((each, at) => (at === index ? changed : each)))
            }
          />
        }
      />
    </Screen>
  );
}
