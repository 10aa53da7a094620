import { useState } from 'react';

import { withUnknown } from '@/domain/schema/unknown-values';

/** A choice's known values, and the field's own if it is from a newer release, so it can stay. */
export function useOfferedValues<Value>(known: readonly Value[], current: Value): Value[] {
  const [opened] = useState(current);
  return withUnknown(known, [opened, current]);
}
