import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import type { Species } from '@/domain/schema/species';
import { speciesColor } from '@/utils/describe-species';

export function SpeciesDot({ species }: { readonly species: Species }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: speciesColor(species) }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: radii.round },
});
