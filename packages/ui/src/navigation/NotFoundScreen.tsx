import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/States';
import { useHomeRoute } from './home';
import type { ScreenProps } from './routes';

export default function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactElement {
  const home = useHomeRoute();
  return (
    <Screen narrow title="Page not found">
      <EmptyState
        icon="search"
        title="There is nothing at this address"
        message="If somebody sent you the link, part of it may be missing. Ask for it again, or for their code."
        testID="notFound"
      >
        <Button
          kind="primary"
          label={home === 'MyPlans' ? 'Open My Plans' : 'Sign in'}
          onPress={() => navigation.popTo(home)}
          testID="notFound.home"
        />
        <Button label="Follow a runner" onPress={() => navigation.popTo('Following')} />
      </EmptyState>
    </Screen>
  );
}
