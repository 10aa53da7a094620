import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, radii, spacing } from '@/constants/theme';
import { useCramped } from '@/hooks/useCramped';
import { useLocationPermission } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';

import { accuracyWarning, standWarning } from './site-warnings';
import type { PlotSite } from './usePlotSite';

/** Has room for its warnings from the start, so that no count button moves under a thumb. */
export function SiteStatus({ site }: { readonly site: PlotSite }): ReactElement {
  const texts = useTexts();
  const { plots, location } = texts;
  const denied = useLocationPermission() === 'denied';
  const cramped = useCramped();
  const { place, otherStand } = site;
  const { setValue } = useFormContext();

  function headline(): string {
    if (!place) return denied ? plots.noPosition : location.waiting;
    if (place.source !== 'gps') return plots.sources[place.source];
    return `GPS ${plots.accuracy(place.accuracyM)}`.trim();
  }

  const warnings = [accuracyWarning(site, texts), standWarning(site, texts)].filter(Boolean);
  const warns = warnings.length > 0 || (denied && !place);
  const color = warns ? colors.warningText : colors.accentText;
  return (
    <View role="status" style={[styles.status, !cramped && styles.line, warns && styles.warns]}>
      <Icon name={warns ? 'warning-outline' : 'location-outline'} color={color} />
      <View style={!cramped && styles.words}>
        <AppText variant="strong" color={color}>
          {headline()}
        </AppText>
        {!place && (
          <AppText variant="secondary" color={color}>
            {plots.orTapMap}
          </AppText>
        )}
        {warnings.map((warning) => (
          <AppText key={warning} variant="label" color={color}>
            {warning}
          </AppText>
        ))}
      </View>
      {otherStand && (
        <Button
          label={plots.pickStand(otherStand.number)}
          onPress={() => setValue('standId', otherStand.id)}
          style={!cramped && styles.offer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    gap: spacing.gap,
    minHeight: 76,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.card,
    borderRadius: radii.banner,
    backgroundColor: colors.accentTint,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  warns: { backgroundColor: colors.warningTint },
  offer: { maxWidth: '30%', paddingHorizontal: spacing.tight, marginRight: -spacing.tight },
  words: { flex: 1 },
});
