import type { ChangeResult } from '@/domain/schema/wire';

/**
 * Leaves out the records of applied changes, which their sender can work out. A stand's outline
 * would otherwise make the answer many times the size of the request.
 */
export function minimalResults(results: readonly ChangeResult[]): ChangeResult[] {
  return results.map((result) =>
    result.status === 'ok' ? { ...result, serverRecord: null } : result,
  );
}
