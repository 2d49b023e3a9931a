import { raceRequestSchema } from '@pace/core/requests/raceRequest';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Choices';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { UnsavedGuard } from '../../fields/UnsavedGuard';
import { useForm, useSubmit } from '../../fields/useForm';
import { useAccount, useClient } from '../../hooks/useClient';

const BLANK = {
  race_name: '',
  year: '',
  distance_label: '',
  source_note: '',
  splits_confirmed: '',
};

export function RequestForm({ onSaved }: { onSaved(): void }): ReactElement {
  const { usage } = useClient();
  const { requests } = useAccount();
  const form = useForm(BLANK);
  const submit = useSubmit(form, raceRequestSchema, async (request) => {
    await requests.submit(request);
    usage.track('race_requested');
    onSaved();
  });
  const splits = form.field('splits_confirmed');

  return (
    <Card gap="lg">
      <UnsavedGuard when={Object.values(form.values).some((text) => text.trim() !== '')} />
      <TextField
        label="Race name"
        autoCapitalize="words"
        {...form.field('race_name')}
        testID="request.name"
      />
      <Row gap="md" align="flex-start">
        <Stack grow>
          <TextField
            label="Year"
            inputMode="numeric"
            {...form.field('year')}
            testID="request.year"
          />
        </Stack>
        <Stack grow>
          <TextField label="Distance" {...form.field('distance_label')} testID="request.distance" />
        </Stack>
      </Row>
      <TextField
        label="Where are the results?"
        hint="A link, or the name of the timing company."
        multiline
        {...form.field('source_note')}
        testID="request.source"
      />
      <Checkbox
        label="Full aid-station splits exist"
        detail="Plans are built from each finisher’s time at each station, so finish times alone are not enough."
        checked={splits.value === 'true'}
        onChange={(checked) => splits.onChangeText(checked ? 'true' : '')}
        testID="request.splits"
      />
      <ErrorNotice error={splits.error ?? null} testID="request.splits.error" />
      <ErrorNotice error={form.error} testID="request.error" />
      <Button kind="primary" label="Send request" {...submit} testID="request.submit" />
    </Card>
  );
}
