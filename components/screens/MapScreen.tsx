import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/Feedback/EmptyState';
import { MapEngine } from '@/components/Map/MapEngine';
import { StandSheet } from '@/components/Stand/StandSheet';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { noTreatmentColor, spacing, treatmentColors } from '@/constants/theme';
import { boxAroundBoxes, boxOf, type Box } from '@/domain/geometry/box';
import { standAt } from '@/domain/geometry/stand-at';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import { useOpenPlan } from '@/hooks/usePlans';
import { currentRecords, useRecord, useRecords } from '@/hooks/useRecords';
import { selectStand, useSelection } from '@/hooks/useSelection';
import { useTexts } from '@/hooks/useTexts';

const SWEDEN: Box = [10.9, 55.2, 24.2, 69.1];

function PlanMap(): ReactElement {
  const insets = useSafeAreaInsets();
  const selected = useRecord(
    'stand',
    useSelection((selection) => selection.standId),
  );
  const stands = useRecords((records) => records.all('stand'));
  const treatments = useRecords((records) =>
    stands.map((stand) => byUrgency(records.children('treatment', stand.id))[0]),
  );
  const box =
    stands.length > 0 ? boxAroundBoxes(stands.map((stand) => boxOf(stand.geometry))) : SWEDEN;
  const scene = useMemo(
    () =>
      stands.map(({ id, geometry, number }, index) => ({
        id,
        geometry,
        label: number,
        color: treatmentColors[treatments[index]?.category] ?? noTreatmentColor,
        selected: id === selected?.id,
      })),
    [stands, treatments, selected?.id],
  );

  return (
    <View style={styles.fill}>
      <MapEngine
        stands={scene}
        target={{ box }}
        onTap={(position) => selectStand(standAt(currentRecords(), position)?.id ?? null)}
      />
      <View style={[styles.top, { top: insets.top + spacing.gap }]}>
        <SyncBanner />
      </View>
      {selected && <StandSheet stand={selected} />}
    </View>
  );
}

export function MapScreen(): ReactElement {
  const texts = useTexts().map;
  const local = useOpenPlan();
  return local ? (
    <PlanMap key={local.plan.id} />
  ) : (
    <EmptyState icon="map-outline" title={texts.noPlan} message={texts.noPlanHint} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { position: 'absolute', left: spacing.gap, right: spacing.gap, pointerEvents: 'box-none' },
});
