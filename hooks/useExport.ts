import { useState } from 'react';

import type { ExportFormat, ExportQuery } from '@/domain/schema/export';
import type { Plan } from '@/domain/schema/plan';
import { ApiError } from '@/services/api/api-error';
import { exportPlan } from '@/store/export-actions';

import { useTexts } from './useTexts';

interface Progress {
  readonly making?: ExportFormat;
  readonly savedName?: string;
  readonly problem?: string;
}

export function useExport(plan: Plan): Progress & { start(query: ExportQuery): Promise<void> } {
  const { handover, sync, restores } = useTexts();
  const [progress, setProgress] = useState<Progress>({});
  const describe = (error: Error): string =>
    error instanceof ApiError
      ? handover.failed(sync.failures[error.failure])
      : restores.notSaved(error.message);

  async function start(query: ExportQuery): Promise<void> {
    if (progress.making) return;
    setProgress({ making: query.format });
    setProgress(
      await exportPlan(plan, query).then(
        (savedName) => ({ savedName }),
        (error: Error) => ({ problem: describe(error) }),
      ),
    );
  }
  return { ...progress, start };
}
