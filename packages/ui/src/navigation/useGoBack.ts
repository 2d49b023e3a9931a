import { useRoute } from '@react-navigation/native';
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

const underPlanDetail: string[] = [
  'Station',
  'EditSplits',
  'Compare',
  'Export',
  'Share',
] satisfies RouteName[];

/** Goes back, or up when the screen was opened by its address and has nothing behind it. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const { name, params } = useRoute();
  const homeRoute = useHomeRoute();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else if (underPlanDetail.includes(name) && params && 'planId' in params)
      navigation.replace('PlanDetail', { planId: String(params.planId) });
    else if (name === 'BuildPlan') navigation.replace('ChooseRace');
    else if (name === 'Dashboard' || name === 'CrewDashboard') navigation.replace('Following');
    else navigation.replace(homeRoute);
  };
}
