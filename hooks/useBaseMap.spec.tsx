import { act, renderHook } from '@testing-library/react-native';

import { LocalView } from '@/domain/sync/local-view';
import { useMapStore } from '@/store/MapStore';
import { usePlanStore } from '@/store/PlanStore';

import { useBaseMap } from './useBaseMap';

function stored(id, planId) {
  const layers = [
    { bbox: [14, 59, 16, 61], minZoom: 5, maxZoom: planId ? 16 : 11, attribution: id },
  ];
  return { planId, download: null, complete: { id, planId, revision: 'r', layers } };
}

it("draws the counties and the open plan's package, but no other plan's", () => {
  useMapStore.setState({
    stored: { county: stored('county'), a: stored('a', 'plan-a'), b: stored('b', 'plan-b') },
  });
  const { result } = renderHook(useBaseMap);
  for (const id of ['a', 'b']) {
    act(() => usePlanStore.setState({ view: new LocalView(`plan-${id}`) }));
    expect(result.current.tileLayers.map(({ attribution }) => attribution)).toEqual(['county', id]);
  }
});
