import { raceOutlook } from '@pace/core/race/outlook';
import { MS_PER_MIN, toInstant } from '@pace/core/time/instant';
import { useAtomValue } from 'jotai';
import { memo, useMemo, type ReactElement } from 'react';
import { CourseProfile } from '../../charts/CourseProfile';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Card } from '../../components/Card';
import { Panes } from '../../components/Panes';
import { useClient } from '../../hooks/useClient';
import { useNowMs } from '../../hooks/useNowMs';
import { useUnits } from '../../hooks/useUnits';
import { AtStationCard } from './AtStationCard';
import type { RaceProps } from './controls';
import { Disagreements } from './Disagreements';
import { EditableRaceTable } from './EditableRaceTable';
import { FinishRecord } from './FinishRecord';
import { ForecastCard } from './ForecastCard';
import { NextStationSlab } from './NextStationSlab';

/** All of Live Race between its header and its buttons. */
export const RacePanes = memo(function RacePanes(race: RaceProps): ReactElement {
  const { progress } = race;
  const { course } = progress.plan;
  const units = useUnits();
  const now = toInstant(useNowMs(MS_PER_MIN));
  const history = useAtomValue(useClient().catalog.historyAtom(course.slug));
  const outlook = useMemo(() => raceOutlook(progress, history), [progress, history]);
  return (
    <Panes
      tableShare={1.5}
      answer={
        <>
          <NextStationSlab progress={progress} outlook={outlook} now={now} units={units} />
          <Disagreements {...race} />
          <AtStationCard progress={progress} />
          <AfterAnswer>
            <ForecastCard progress={progress} outlook={outlook}>
              <FinishRecord key={progress.last?.index} outlook={outlook} />
            </ForecastCard>
            <Card>
              <CourseProfile
                course={course}
                units={units}
                nights={progress.darkness?.nights}
                runnerKm={progress.last?.station.cum_km ?? 0}
              />
            </Card>
          </AfterAnswer>
        </>
      }
      table={<EditableRaceTable {...race} units={units} />}
    />
  );
});
