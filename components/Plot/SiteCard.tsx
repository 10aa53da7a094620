import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Labelled } from '@/components/Input/Labelled';
import { LocationPrompt } from '@/components/Location/LocationPrompt';
import { placeOf, plotFormSchema, type Place } from '@/domain/forms/plot-form';
import { useFreshFix, useLocationPermission } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';

import { PlotMap } from './PlotMap';
import type { PlotSite } from './usePlotSite';

/** Shows the accuracy that a new fix would have, so the planner can wait for a better one. */
function RetakeButton({ onPlace }: { readonly onPlace: (place: Place) => void }): ReactElement {
  const { location, plots } = useTexts();
  const denied = useLocationPermission() === 'denied';
  const fix = useFreshFix();
  const label = `${location.useMyPosition} ${plots.accuracy(fix?.accuracyM ?? null)}`.trim();
  return (
    <Button
      tone="tinted"
      icon="locate-outline"
      label={label}
      busy={!fix && !denied}
      disabled={!fix}
      onPress={() => fix && onPlace(placeOf(fix))}
    />
  );
}

interface Props {
  readonly site: PlotSite;
  readonly error?: string;
}

export function SiteCard({ site, error }: Props): ReactElement {
  const { plots, terms } = useTexts();
  const { setValue } = useFormContext();
  const radiusM = plotFormSchema.shape.radiusM.safeParse(useWatch({ name: 'radiusM' })).data;
  const { otherStand } = site;
  const setPlace = (place: Place): void => setValue('place', place);

  return (
    <Card>
      <Labelled label={`${terms.fields.position} · ${plots.mapHint}`} error={error} isTall>
        <PlotMap
          site={site}
          radiusM={radiusM}
          onTap={(position) => setPlace({ source: 'map', position })}
        />
      </Labelled>
      {otherStand && (
        <Button
          tone="accent"
          label={plots.moveTo(otherStand.number)}
          onPress={() => setValue('standId', otherStand.id)}
        />
      )}
      <RetakeButton onPlace={setPlace} />
      <LocationPrompt />
    </Card>
  );
}
