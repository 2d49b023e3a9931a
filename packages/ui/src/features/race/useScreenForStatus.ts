import type { Plan, PlanStatus } from '@pace/core/plan/types';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { screenOfStatus, useAppNavigation } from '../../navigation/routes';

/** Moves on to the plan's own screen once its status is no longer this one's, whoever changed it. */
export function useScreenForStatus({ id, status }: Plan, shownStatus: PlanStatus): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (status !== shownStatus) navigation.replace(screenOfStatus[status], { planId: id });
    }, [navigation, id, status, shownStatus]),
  );
}
