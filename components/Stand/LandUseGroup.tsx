import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Card/ActionRow';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { nameOf } from '@/constants/translations/bilingual';
import { byLandUseClass } from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';
import { useChildren } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';

export function LandUseGroup({ stand }: { readonly stand: Stand }): ReactElement {
  const { terms, stands } = useTexts();
  const format = useFormat();
  const rows = useChildren('landUseArea', stand.id);
  return (
    <Group heading={terms.entities.landUseArea}>
      {byLandUseClass(rows).map((row) => (
        <Row
          key={row.id}
          label={nameOf(terms.landUse, row.class)}
          value={format.hectares(row.areaHa)}
        />
      ))}
      <ActionRow
        icon="create-outline"
        label={stands.editLandUse}
        onPress={() => router.navigate(`/stand-land-use?id=${stand.id}`)}
      />
    </Group>
  );
}
