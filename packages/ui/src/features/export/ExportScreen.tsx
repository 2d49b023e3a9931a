import { planCsv } from '@pace/core/export/csv';
import { exportFileName } from '@pace/core/export/fileName';
import { printablePage } from '@pace/core/export/printablePage';
import type { Paper, PdfLayout } from '@pace/core/export/types';
import type { Plan } from '@pace/core/plan/types';
import { linkUrl } from '@pace/core/sharing/links';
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
import { useIsWide } from '../../hooks/useIsWide';
import { useUnits } from '../../hooks/useUnits';
import type { ScreenProps } from '../../navigation/routes';

function describeFormats(isShared: boolean) {
  const ending = isShared ? ', and the follow QR code.' : '. Share the plan to add a QR code.';
  return [
    { value: 'plan', label: 'PDF: full plan', detail: 'Every station in one table, on one page.' },
    {
      value: 'crew',
      label: 'PDF: crew sheet',
      detail: `Crew stations with arrival windows, cutoffs, notes, room to write${ending}`,
    },
    { value: 'card', label: 'PDF: pocket pace card', detail: 'To cut out and carry.' },
    { value: 'csv', label: 'CSV', detail: 'Planned and actual times, for a spreadsheet.' },
  ] as const;
}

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
  const isWide = useIsWide();
  const [format, setFormat] = useState<PdfLayout | 'csv'>('plan');
  const [paper, setPaper] = useState<Paper>(units === 'mi' ? 'letter' : 'a4');
  const loadedHistory = useAtomValue(catalog.historyAtom(plan.course.slug));
  const links = useAtomValue(shares.linksAtom(plan.id));
  const token = links.state === 'ready' ? links.value.code : null;
  const followUrl = token === null ? null : linkUrl(platform.serverUrl, { kind: 'follow', token });

  const handOver = useAction(async () => {
    const fileName = exportFileName(plan, units, format);
    if (format === 'csv') {
      await platform.sharing.shareCsv({ fileName, text: planCsv(plan, units) });
    } else {
      const history = loadedHistory ?? (await catalog.loadHistory(plan.course.slug));
      const html = printablePage(plan, { layout: format, paper, units, history, followUrl });
      await platform.sharing.sharePdf({ fileName, html, paper });
    }
    usage.track('plan_exported');
  });

  const submit = (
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
  );

  return (
    <Screen
      narrow
      title="Export"
      subtitle={`${plan.course.race_name} · ${plan.name}`}
      footer={!isWide && submit}
      testID="export"
    >
      <Card title="Format">
        <RadioList
          label="Format"
          options={describeFormats(followUrl !== null)}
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
      {isWide && submit}
      <Text variant="small" tone="quiet">
        The file is made on this device, in{' '}
        {units === 'mi' ? 'miles and feet' : 'kilometres and metres'}, and needs no signal.
      </Text>
    </Screen>
  );
}
