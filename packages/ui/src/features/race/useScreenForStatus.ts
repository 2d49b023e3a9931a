import type { Plan, PlanStatus } from '@pace/core/plan/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { screenOfStatus, useAppNavigation } from '../../navigation/routes';

/** Moves on to the plan's own screen once its status is no longer this one's, whoever changed it. */
export function useScreenForStatus({ id, status }: Plan, shownStatus: PlanStatus): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && status !== shownStatus)
      navigation.replace(screenOfStatus[status], { planId: id });
  }, [navigation, isFocused, id, status, shownStatus]);
}
