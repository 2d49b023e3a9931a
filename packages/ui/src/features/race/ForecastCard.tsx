import { formatWindow, type Forecast, type RaceOutlook } from '@pace/core/race/outlook';
import type { RaceProgress } from '@pace/core/race/progress';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';

interface ForecastCardProps {
  progress: RaceProgress;
  outlook: RaceOutlook;
  children?: ReactNode;
}

/** The windows beyond the next station, whose own window leads the screen. */
export function ForecastCard({
  progress,
  outlook: { next, nextCrew, finish },
  children,
}: ForecastCardProps): ReactElement | null {
  if (!next) return null;

  function line(forecast: Forecast, label: string, testID: string): ReactElement {
    return (
      <Stat label={label} value={`Likely ${formatWindow(forecast, progress)}`} testID={testID} />
    );
  }

  return (
    <Card>
      {nextCrew &&
        nextCrew !== next &&
        nextCrew !== finish &&
        line(nextCrew, `Next crew station: ${nextCrew.row.station.name}`, 'forecast.crew')}
      {finish && finish !== next && line(finish, 'Finish', 'forecast.finish')}
      <Text variant="small" tone="quiet">
        “Likely” is an 80% window from past finishers; “projected”, in the table, only stretches the
        plan by the pace so far.
      </Text>
      {children}
    </Card>
  );
}
