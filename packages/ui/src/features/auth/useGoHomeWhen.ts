import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useHomeRoute } from '../../navigation/useGoBack';

/** Leaves for My Plans, with nothing to go back to, as soon as that screen exists. */
export function useGoHomeWhen(isDone: boolean): void {
  const navigation = useAppNavigation();
  const isHomeOpen = useHomeRoute() === 'MyPlans';
  // Sign in stays mounted under the code screen, which may still have a password to ask for.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isHomeOpen && isFocused) navigation.reset({ routes: [{ name: 'MyPlans' }] });
  }, [isDone, isHomeOpen, isFocused, navigation]);
}
