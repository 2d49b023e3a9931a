import { useContext } from 'react';
import { AccountContext } from '../hooks/useClient';
import { useAppNavigation, type RouteName, type Routes } from './routes';

export function useHomeRoute(): 'MyPlans' | 'SignIn' {
  return useContext(AccountContext) ? 'MyPlans' : 'SignIn';
}

/** Opens a screen with only home underneath, so that Back leads there. */
export function useOpenFromHome(): <Name extends RouteName>(
  name: Name,
  params?: Routes[Name],
) => void {
  const navigation = useAppNavigation();
  const home = useHomeRoute();
  return (name, params) => {
    const key = navigation.getState().routes.find((route) => route.name === home)?.key;
    const routes = [{ name: home, key }, ...(name === home ? [] : [{ name, params }])];
    navigation.reset({ index: routes.length - 1, routes });
  };
}
