import { useRoute } from '@react-navigation/native';
import { useHomeRoute } from './home';
import { useAppNavigation, type RouteName } from './routes';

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
