import { findListing, INACTIVE_RACE_MESSAGE } from '@pace/core/catalog/browse';
import type { CourseData } from '@pace/core/catalog/types';
import { useAtomValue } from 'jotai';
import { useDeferredValue, type ReactElement } from 'react';
import { AfterAnswer } from '../../components/AfterAnswer';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState, NotReady } from '../../components/States';
import { useClient } from '../../hooks/useClient';
import { useIsWide } from '../../hooks/useIsWide';
import { useUnits } from '../../hooks/useUnits';
import type { ScreenProps } from '../../navigation/routes';
import { describeDistance } from '../../wording';
import { CourseCard } from './CourseCard';
import { PlanFields } from './PlanFields';
import { SplitsPreview } from './SplitsPreview';
import { TargetSlab } from './TargetSlab';
import { usePlanForm } from './usePlanForm';

function Planner({ data }: { data: CourseData }): ReactElement {
  const { course } = data;
  const form = usePlanForm(data);
  const isWide = useIsWide();
  const units = useUnits();
  // The long table follows each keystroke, without holding up the answer.
  const tabledPlan = useDeferredValue(form.plan);
  const slab = <TargetSlab course={course} plan={form.plan} />;
  const generate = (
    <>
      <ErrorNotice error={form.error} testID="build.error" />
      <Button
        kind="primary"
        label="Generate plan"
        busy={form.generate.busy}
        onPress={form.generate.run}
        testID="build.generate"
      />
    </>
  );

  return (
    <Screen
      title={course.race_name}
      subtitle={describeDistance(course, units)}
      footer={!isWide && generate}
      testID="build.screen"
    >
      <Columns
        firstShare={0.45}
        first={
          <>
            {!isWide && slab}
            <PlanFields course={course} form={form} />
            {isWide && generate}
            <AfterAnswer>
              <CourseCard course={course} />
            </AfterAnswer>
          </>
        }
        second={
          <>
            {isWide && slab}
            <AfterAnswer>
              <SplitsPreview stations={course.stations} plan={tabledPlan} />
            </AfterAnswer>
          </>
        }
      />
    </Screen>
  );
}

export default function BuildPlanScreen({
  route,
  navigation,
}: ScreenProps<'BuildPlan'>): ReactElement {
  const { slug } = route.params;
  const { catalog } = useClient();
  const data = useAtomValue(catalog.courseAtom(slug));
  const index = useAtomValue(catalog.indexAtom);

  if (index.state === 'ready' && findListing(index.value, slug)?.race.active === false) {
    return (
      <Screen title="Build a plan">
        <EmptyState
          icon="lock"
          title="Closed to new plans"
          message={INACTIVE_RACE_MESSAGE}
          testID="build.inactive"
        >
          <Button
            kind="primary"
            label="Choose a race"
            onPress={() => navigation.popTo('ChooseRace')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (data.state === 'ready' && index.state !== 'loading')
    return <Planner key={slug} data={data.value} />;
  return (
    <Screen title="Build a plan">
      {data.state === 'ready' ? (
        <LoadingState />
      ) : (
        <NotReady loadable={data} subject="this course" />
      )}
    </Screen>
  );
}
