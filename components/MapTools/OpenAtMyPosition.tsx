import { useEffect } from 'react';

import { boxHolds } from '@/domain/geometry/box';
import { useLocation } from '@/hooks/useLocation';

import { boxNear, SWEDEN } from './useCameraFocus';
import type { CameraControl } from './useMapCamera';

/** A plan with nothing in it opens where the user stands, unless they have moved the map already. */
export function OpenAtMyPosition({ control }: { readonly control: CameraControl }): null {
  const position = useLocation().fix?.position;
  useEffect(() => {
    if (position && boxHolds(SWEDEN, position) && control.isShowing(SWEDEN))
      control.show({ box: boxNear([position]), manner: 'fit' });
  }, [control, position]);
  return null;
}
