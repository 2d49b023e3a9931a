import { formatCutoffMargin, tightestCutoff } from '@pace/core/plan/table';
import type { RaceProgress } from '@pace/core/race/progress';
import type { ReactElement } from 'react';
import { Stat } from '../../components/Stat';

/** Of the stations that are still ahead. */
export function TightestCutoff({ progress }: { progress: RaceProgress }): ReactElement {
  const tightest = tightestCutoff(progress.rows.slice(progress.next?.index));
  if (!tightest) return <Stat label="Cutoffs" value="None known" detail="Check with the race" />;
  return (
    <Stat
      label="Tightest cutoff"
      value={formatCutoffMargin(tightest.marginMin)}
      tone={tightest.marginMin < 0 ? 'danger' : 'text'}
      detail={tightest.station.name}
      testID="plan.tightestCutoff"
    />
  );
}
