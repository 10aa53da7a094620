import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { radii, softShadow } from '@/constants/theme';
import { standAt } from '@/domain/geometry/stand-at';
import { useFreshFix } from '@/hooks/useLocation';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { selectStand } from '@/store/SelectionStore';

/** Names the stand that the user is in, and opens it. */
export function CurrentStand(): ReactElement | null {
  const texts = useTexts().map;
  const fix = useFreshFix();
  const stand = useRecords((records) => fix && standAt(records, fix.position));
  if (!stand) return null;
  return (
    <Button
      tone="tinted"
      icon="walk-outline"
      label={texts.youAreIn(stand.number)}
      onPress={() => selectStand(stand.id)}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.round, ...softShadow },
});
