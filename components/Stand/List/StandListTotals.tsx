import compact from 'lodash/compact';
import sum from 'lodash/sum';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Card } from '@/components/Card/Card';
import { FigureTile } from '@/components/Card/FigureTile';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { radii } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { choosesTreatments } from '@/domain/stand-list/filter-stands';
import type { ListedStand } from '@/domain/stand-list/listed-stand';
import { doneCountOf, totalsOf } from '@/domain/stand-list/stand-totals';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { useSettingsStore } from '@/store/SettingsStore';
import { useStandFilterStore } from '@/store/StandFilterStore';

import { criteriaOf } from './criteria';

interface Props {
  readonly all: readonly ListedStand[];
  readonly found: readonly ListedStand[];
}

/** The whole plan's progress, and the totals of the stands that are listed. */
export function StandListTotals({ all, found }: Props): ReactElement {
  const texts = useTexts();
  const { terms, stands } = texts;
  const format = useFormat();
  const unitsHa = useSettingsStore((settings) => settings.unitsHa);
  const filter = useStandFilterStore();
  const totals = useMemo(() => totalsOf(found, unitsHa), [found, unitsHa]);
  const doneCount = doneCountOf(all);
  const chosen = compact([
    filter.group?.label,
    ...criteriaOf(texts).map(
      ({ key, label, nameOfValue }) =>
        filter[key].length > 0 && `${label}: ${filter[key].map(nameOfValue).join(', ')}`,
    ),
  ]);

  return (
    <Card>
      {chosen.length > 0 && <AppText variant="label">{chosen.join(' · ')}</AppText>}
      {choosesTreatments(filter) && (
        <View role="status" style={styles.treated}>
          <AppText variant="card">
            {stands.treated(format.area(sum([...totals.treatedM2.values()])))}
          </AppText>
          {[...totals.treatedM2].map(([category, covered]) => (
            <Inline key={category} style={styles.line}>
              <AppText>{nameOf(terms.categories, category)}</AppText>
              <AppText variant="strong">{format.area(covered)}</AppText>
            </Inline>
          ))}
        </View>
      )}
      <Inline>
        <FigureTile small label={stands.standCount} value={format.count(found.length)} />
        <FigureTile small label={stands.totalArea} value={format.area(totals.areaM2)} />
        <FigureTile
          small
          label={stands.totalVolume}
          value={format.count(totals.volumeM3)}
          unit={terms.units.m3}
        />
      </Inline>
      {totals.productiveM2 !== totals.areaM2 && (
        <AppText variant="secondary">
          {stands.productiveArea(format.area(totals.productiveM2))}
        </AppText>
      )}
      {totals.unknownVolumeCount > 0 && (
        <AppText variant="secondary">{stands.volumeMissing(totals.unknownVolumeCount)}</AppText>
      )}
      <Inline style={styles.line}>
        <AppText variant="strong">{stands.progress(doneCount, all.length)}</AppText>
        <View style={styles.track} aria-hidden>
          <ProgressBar progress={doneCount / all.length} style={styles.bar} />
        </View>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  treated: { gap: 4 },
  line: { alignItems: 'center', justifyContent: 'space-between' },
  track: { flexGrow: 1, flexBasis: 80, height: 8 },
  bar: { height: 8, borderRadius: radii.round },
});
