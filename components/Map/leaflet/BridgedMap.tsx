import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MapEngineProps } from '@/types/map-scene.types';

import LeafletMap from './LeafletMap';
import { StandFeed } from './stand-feed';

function useRevision(value: unknown): number {
  const [seen, setSeen] = useState({ value, revision: 0 });
  if (seen.value === value) return seen.revision;
  setSeen({ value, revision: seen.revision + 1 });
  return seen.revision + 1;
}

/** The app's side of the Leaflet page, which asks for stands and lines instead of getting them as props. */
export function BridgedMap({ stands, lines, ...scene }: MapEngineProps): ReactElement {
  const [feed] = useState(() => new StandFeed());
  const [crashes, setCrashes] = useState(0);
  const standsRevision = useRevision(stands);
  const linesRevision = useRevision(lines);
  const targetRevision = useRevision(scene.target);
  return (
    <LeafletMap
      {...scene}
      key={crashes}
      standsRevision={standsRevision}
      linesRevision={linesRevision}
      pullLines={async () => lines ?? []}
      targetRevision={targetRevision}
      pullStands={async (pageSerial) => feed.next(stands, pageSerial)}
      dom={{
        containerStyle: StyleSheet.absoluteFill,
        // When on, the WebView keeps every touch from the scroll view around it.
        nestedScrollEnabled: !scene.embedded,
        // Android does not let a WebView be used again once its renderer is gone.
        onRenderProcessGone: () => setCrashes((count) => count + 1),
      }}
    />
  );
}
