import type { ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { nameOf } from '@/constants/translations/bilingual';
import type { Stand } from '@/domain/schema/stand';
import { useTexts } from '@/hooks/useTexts';

import { openStandForm } from './stand-links';

export function SpeciesMixGroup({ stand }: { readonly stand: Stand }): ReactElement {
  const { terms, stands } = useTexts();
  const shares = (stand.speciesMix ?? []).map(
    ({ species, percent }) => `${nameOf(terms.species, species)} ${percent}\u00a0%`,
  );
  return (
    <Group heading={terms.fields.speciesMix}>
      <Row
        label={shares.join(' · ') || stands.notRecorded}
        onPress={() => openStandForm(stand.id, 'speciesMix')}
      />
    </Group>
  );
}
