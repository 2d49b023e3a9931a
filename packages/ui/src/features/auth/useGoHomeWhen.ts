import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useHomeRoute } from '../../navigation/home';
import { routeAt } from '../../navigation/linking';
import { useAppNavigation, type Routes } from '../../navigation/routes';

/** Leaves for My Plans as soon as that screen exists, and on to the address that led to Sign in. */
export function useGoHomeWhen(isDone: boolean): void {
  const navigation = useAppNavigation();
  const isHomeOpen = useHomeRoute() === 'MyPlans';
  // Sign in stays mounted under the code screen, which may still have a password to ask for.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isDone || !isHomeOpen || !isFocused) return;
    const signIn = navigation.getState().routes.findLast(({ name }) => name === 'SignIn');
    const next = (signIn?.params as Routes['SignIn'])?.next;
    navigation.reset({ routes: [{ name: 'MyPlans' }, ...(next ? [routeAt(String(next))] : [])] });
  }, [isDone, isHomeOpen, isFocused, navigation]);
}
