import type { CrewDesk } from '@pace/client/crew/crewDesk';
import type { Loadable } from '@pace/client/loadable';
import type { Sync } from '@pace/client/sync/types';
import type { Plan } from '@pace/core/plan/types';
import { toInstant } from '@pace/core/time/instant';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useClient } from '../../../hooks/useClient';
import type { RaceControls } from '../../race/controls';

interface CrewRace {
  /** With this device's unsent times in it. */
  plan: Plan;
  controls: RaceControls;
  sync: Sync;
}

/** Ready once the crew link's database is open, which is after the dashboard first shows. */
export function useCrewRace(desk: Loadable<CrewDesk>, planId: string): Loadable<CrewRace> {
  const { clock } = useClient().platform;
  const raceAtom = useMemo(() => {
    if (desk.state !== 'ready') return atom<Loadable<CrewRace>>(desk);
    const { recorder, plans, sync } = desk.value;
    const controls: RaceControls = {
      recorder,
      now: () => toInstant(clock.nowMs()),
      change: (change) => plans.change(planId, change),
    };
    return atom((get): Loadable<CrewRace> => {
      const local = get(plans.planAtom(planId));
      return local.state === 'ready'
        ? { ...local, value: { plan: local.value.plan, controls, sync } }
        : local;
    });
  }, [clock, desk, planId]);
  return useAtomValue(raceAtom);
}
