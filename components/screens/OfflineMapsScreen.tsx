import partition from 'lodash/partition';
import { useEffect, useState, type ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { SearchField } from '@/components/Input/SearchField';
import { Screen } from '@/components/Layout/Screen';
import { MapPackageRow } from '@/components/OfflineMaps/MapPackageRow';
import type { MapPackage } from '@/domain/schema/map-package';
import { useOfferedMaps } from '@/hooks/useOfflineMaps';
import { useTexts } from '@/hooks/useTexts';
import { refreshMaps } from '@/store/map-actions';
import { useMapStore } from '@/store/MapStore';
import { matchesSearch } from '@/utils/matches-search';

export function OfflineMapsScreen(): ReactElement {
  const texts = useTexts().offlineMaps;
  const offered = useOfferedMaps();
  const problem = useMapStore((status) => status.problem);
  const [search, setSearch] = useState('');
  useEffect(refreshMaps, []);

  const found = offered.filter(({ name }) => matchesSearch(search, name));
  const [planMaps, counties] = partition(found, 'planId');

  return (
    <Screen title={texts.title} subPage>
      <SearchField label={texts.search} value={search} onChange={setSearch} />
      {problem === 'connection' && <Notice tone="info" text={texts.lastList} />}
      {problem === 'server' && <Notice text={texts.serverFailed} />}
      {problem === 'storage' && <Notice text={texts.problems.storage} />}
      <PackageGroup heading={texts.planMaps} packages={planMaps} />
      <PackageGroup heading={texts.counties} packages={counties} />
      {offered.length === 0 && problem !== 'server' && (
        <EmptyState icon="map-outline" title={texts.noList} message={texts.noListHint} />
      )}
      {offered.length > 0 && found.length === 0 && (
        <EmptyState icon="search-outline" title={texts.noMatch} message={texts.noMatchHint} />
      )}
    </Screen>
  );
}

function PackageGroup({
  heading,
  packages,
}: {
  readonly heading: string;
  readonly packages: readonly MapPackage[];
}): ReactElement | null {
  if (packages.length === 0) return null;
  return (
    <Group heading={heading}>
      {packages.map((mapPackage) => (
        <MapPackageRow key={mapPackage.id} mapPackage={mapPackage} />
      ))}
    </Group>
  );
}
