import { formatCutoffMargin, tightestCutoff, type PlanRow } from '@pace/core/plan/table';
import type { ReactElement } from 'react';
import { Stat } from '../../components/Stat';

export function TightestCutoff({ rows }: { rows: PlanRow[] }): ReactElement {
  const tightest = tightestCutoff(rows);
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
