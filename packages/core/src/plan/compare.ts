import type { Station } from '../catalog/types';
import { planTable, type PlanRow, type PlanTable } from './table';
import type { Plan } from './types';

const GOAL_LETTERS = ['A', 'B', 'C'];
export const MAX_COMPARED_PLANS = GOAL_LETTERS.length;

export interface Goal {
  letter: string;
  plan: Plan;
  table: PlanTable;
}

export interface ComparedStation {
  station: Station;
  /** `row` is `null` for a plan made when the course did not have this station. */
  arrivals: { goal: Goal; row: PlanRow | null }[];
}

export interface Comparison {
  /** Fastest first, as runners letter their goals. */
  goals: Goal[];
  stations: ComparedStation[];
}

export function comparePlans(plans: Plan[]): Comparison {
  const fastestFirst = plans
    .map((plan) => ({ plan, table: planTable(plan) }))
    .sort((a, b) => a.table.summary.finishMin - b.table.summary.finishMin);
  const goals = GOAL_LETTERS.flatMap((letter, index) => {
    const goal = fastestFirst[index];
    return goal ? [{ ...goal, letter }] : [];
  });

  const everyStation = goals.flatMap(({ plan }) => plan.course.stations);
  const stations = [...new Map(everyStation.map((station) => [station.id, station])).values()]
    .sort((a, b) => a.cum_km - b.cum_km)
    .map((station) => ({
      station,
      arrivals: goals.map((goal) => ({
        goal,
        row: goal.table.rows.find((row) => row.station.id === station.id) ?? null,
      })),
    }));
  return { goals, stations };
}
