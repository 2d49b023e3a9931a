import { planCsv } from '@pace/core/export/csv';
import { exportFileName } from '@pace/core/export/fileName';
import { printablePage } from '@pace/core/export/printablePage';
import type { Paper, PdfLayout } from '@pace/core/export/types';
import type { Plan } from '@pace/core/plan/types';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RadioList } from '../../components/Choices';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { WithPlan } from '../../components/WithPlan';
import { useAction } from '../../hooks/useAction';
import { useAccount, useClient } from '../../hooks/useClient';
import { useUnits } from '../../hooks/useUnits';
import type { ScreenProps } from '../../navigation/routes';

const FORMATS = [
  { value: 'plan', label: 'PDF: full plan', detail: 'Every station in one table, on one page.' },
  {
    value: 'crew',
    label: 'PDF: crew sheet',
    detail:
      'Crew stations with arrival windows, cutoffs, notes and room to write. Carries the follow QR code if the plan is shared.',
  },
  { value: 'card', label: 'PDF: pocket pace card', detail: 'To cut out and carry.' },
  { value: 'csv', label: 'CSV', detail: 'Planned and actual times, for a spreadsheet.' },
] as const;

const PAPERS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

export default function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  return (
    <WithPlan planId={route.params.planId} title="Export">
      {({ plan }) => <Export plan={plan} />}
    </WithPlan>
  );
}

function Export({ plan }: { plan: Plan }): ReactElement {
  const { platform, catalog, usage } = useClient();
  const { shares } = useAccount();
  const units = useUnits();
  const [format, setFormat] = useState<PdfLayout | 'csv'>('plan');
  const [paper, setPaper] = useState<Paper>(units === 'mi' ? 'letter' : 'a4');
  // Watching the links brings in one that another device made or revoked.
  useAtomValue(shares.linksAtom(plan.id));

  const handOver = useAction(async () => {
    const fileName = exportFileName(plan, units, format);
    if (format === 'csv') {
      await platform.sharing.shareCsv({ fileName, text: planCsv(plan, units) });
    } else {
      const history = await catalog.loadHistory(plan.course.slug);
      const followUrl = await shares.cachedFollowUrl(plan.id);
      const html = printablePage(plan, { layout: format, paper, units, history, followUrl });
      await platform.sharing.sharePdf({ fileName, html, paper });
    }
    usage.track('plan_exported');
  });

  return (
    <Screen
      narrow
      title="Export"
      subtitle={plan.name}
      footer={
        <>
          <ErrorNotice error={handOver.error} testID="export.error" />
          <Button
            kind="primary"
            icon={format === 'csv' ? 'export' : 'print'}
            label={format === 'csv' ? 'Export CSV' : 'Export PDF'}
            busy={handOver.busy}
            onPress={handOver.run}
            testID="export.submit"
          />
        </>
      }
      testID="export"
    >
      <Card title="Format">
        <RadioList
          label="Format"
          options={FORMATS}
          value={format}
          onChange={setFormat}
          testID="export.format"
        />
      </Card>
      {format !== 'csv' && (
        <Card title="Paper">
          <Segmented
            label="Paper"
            options={PAPERS}
            value={paper}
            onChange={setPaper}
            testID="export.paper"
          />
        </Card>
      )}
      <Text variant="small" tone="quiet">
        The file is made on this device, in{' '}
        {units === 'mi' ? 'miles and feet' : 'kilometres and metres'}, and needs no signal.
      </Text>
    </Screen>
  );
}
