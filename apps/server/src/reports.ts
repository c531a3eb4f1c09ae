import type { ReportReason } from '@warmread/contracts';

import type { Database } from './database';
import { periodsAt } from './quota';

export interface Reports {
  count(reason: ReportReason): Promise<void>;
}

export function createReports({ database, now }: { database: Database; now: () => Date }): Reports {
  return {
    async count(reason) {
      await database
        .insertInto('report_counts')
        .values({ day: periodsAt(now()).today, reason, reports: 1 })
        .onConflict(conflict =>
          conflict
            .columns(['day', 'reason'])
            .doUpdateSet(eb => ({ reports: eb('report_counts.reports', '+', 1) }))
        )
        .execute();
    },
  };
}
