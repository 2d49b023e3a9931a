import type { Plan } from '@pace/core/plan/types';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useAppNavigation } from '../../../navigation/routes';
import { size } from '../../../theme/tokens';
import { GoLiveDialog } from '../../race/GoLiveDialog';

const ONWARD = {
  live: { screen: 'LiveRace', icon: 'live', label: 'Open Live Race', testID: 'plan.openLive' },
  completed: {
    screen: 'ResultReview',
    icon: 'finish',
    label: 'Review result',
    testID: 'plan.openResult',
  },
} as const;

const ACTIONS = [
  { screen: 'EditSplits', icon: 'edit', label: 'Edit', testID: 'plan.edit' },
  { screen: 'Share', icon: 'share', label: 'Share', testID: 'plan.share' },
  { screen: 'Export', icon: 'export', label: 'Export', testID: 'plan.export' },
] as const;

export function MainAction({ plan }: { plan: Plan }): ReactElement {
  const navigation = useAppNavigation();
  const [isStarting, setIsStarting] = useState(false);
  const onward = plan.status === 'draft' ? null : ONWARD[plan.status];
  return (
    <>
      {onward ? (
        <Button
          kind="primary"
          icon={onward.icon}
          label={onward.label}
          onPress={() => navigation.navigate(onward.screen, { planId: plan.id }, { pop: true })}
          testID={onward.testID}
        />
      ) : (
        <Button
          kind="primary"
          icon="start"
          label="Go Live"
          onPress={() => setIsStarting(true)}
          testID="plan.goLive"
        />
      )}
      {isStarting && <GoLiveDialog plan={plan} onClose={() => setIsStarting(false)} />}
    </>
  );
}

export function PlanActions({ plan }: { plan: Plan }): ReactElement {
  const navigation = useAppNavigation();
  // On a narrower phone the three buttons fit one line only without their icons.
  const hasIcons = useWindowDimensions().width >= size.roomyFrom;
  return (
    <Row wrap>
      {ACTIONS.map(({ screen, ...button }) => {
        const isLocked = screen === 'EditSplits' && plan.status === 'completed';
        return (
          <Button
            grow
            key={screen}
            {...button}
            {...(isLocked && { icon: 'lock', label: 'Locked', disabled: true })}
            {...(!hasIcons && { icon: undefined })}
            onPress={() => navigation.navigate(screen, { planId: plan.id })}
          />
        );
      })}
    </Row>
  );
}
