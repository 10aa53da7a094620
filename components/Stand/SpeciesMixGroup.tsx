import type { ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import type { Stand } from '@/domain/schema/stand';
import { useTexts } from '@/hooks/useTexts';

import { openStandForm } from './stand-links';

export function SpeciesMixGroup({ stand }: { readonly stand: Stand }): ReactElement {
  const { terms, stands } = useTexts();
  return (
    <Group heading={terms.fields.speciesMix}>
      <Row label={stands.notRecorded} onPress={() => openStandForm(stand.id, 'speciesMix')} />
    </Group>
  );
}
