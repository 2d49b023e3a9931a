import type { Haptics, Sharing } from '@pace/client/platform/device';
import type { Monitoring } from '@pace/client/platform/monitoring';
import type { PlanStatus } from '@pace/core/plan/types';

/** What the app has handed to the share sheet, the haptics and the monitoring. */
export interface Recorded {
  links: Parameters<Sharing['shareLink']>[0][];
  csvFiles: Parameters<Sharing['shareCsv']>[0][];
  pdfFiles: Parameters<Sharing['sharePdf']>[0][];
  tickCount: number;
  failures: ({ error: unknown } & Parameters<Monitoring['report']>[1])[];
  planStatus: PlanStatus | null;
}

interface Recorders {
  recorded: Recorded;
  sharing: Sharing;
  haptics: Haptics;
  monitoring: Monitoring;
}

export function createRecorders(): Recorders {
  const recorded: Recorded = {
    links: [],
    csvFiles: [],
    pdfFiles: [],
    tickCount: 0,
    failures: [],
    planStatus: null,
  };
  return {
    recorded,
    sharing: {
      async shareLink(link) {
        recorded.links.push(link);
        return 'shared';
      },
      shareCsv: async (file) => void recorded.csvFiles.push(file),
      sharePdf: async (file) => void recorded.pdfFiles.push(file),
    },
    haptics: { tick: () => void recorded.tickCount++ },
    monitoring: {
      report: (error, context) => void recorded.failures.push({ error, ...context }),
      setPlanStatus(status) {
        recorded.planStatus = status;
      },
    },
  };
}
