import type { PlanStatus } from '@pace/core/plan/types';

export type FailureKind = 'crash' | 'sync';

export interface Monitoring {
  /** Being offline is not a failure and is never reported. */
  report(error: unknown, context: { kind: FailureKind; planStatus?: PlanStatus }): void;
  /** Tags the crashes that no caller reports. */
  setPlanStatus(status: PlanStatus | null): void;
}
