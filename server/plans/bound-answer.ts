import { LIMITS } from '@/domain/schema/limits';
import type { ChangeResult } from '@/domain/schema/wire';

/**
 * Gives a filter for one answer's results. A short change can ask for a large record, so past the
 * limits a result comes without its record and violation. Repeats give way first.
 */
export function boundAnswer(): (result: ChangeResult) => ChangeResult {
  const toldIds = new Set<string>();
  let [bytes, repeatedBytes] = [0, 0];
  return (result) => {
    const violation = result.status === 'conflict' ? result.violation : undefined;
    if (!result.serverRecord && !violation) return result;
    if (bytes > LIMITS.answerBytes)
      return { ...result, serverRecord: null, ...(violation && { violation: undefined }) };
    const id = result.serverRecord?.id;
    const isRepeat = id !== undefined && toldIds.has(id);
    if (id) toldIds.add(id);
    const told =
      isRepeat && repeatedBytes > LIMITS.repeatedBytes ? { ...result, serverRecord: null } : result;
    const size = JSON.stringify([told.serverRecord, violation]).length;
    bytes += size;
    if (isRepeat) repeatedBytes += size;
    return told;
  };
}
