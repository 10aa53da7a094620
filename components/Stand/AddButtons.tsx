import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Inline } from '@/components/Layout/Inline';
import { newNoteHref } from '@/components/Note/NoteList';
import { useTexts } from '@/hooks/useTexts';

/** Three fit across the narrowest phone; larger text makes them wrap. */
const BUTTON_WIDTH = 96;

export function AddButtons({ standId }: { readonly standId: string }): ReactElement {
  const { treatments, plots, notes } = useTexts();
  const { fontScale } = useWindowDimensions();
  const links = [
    { label: treatments.add, href: `/treatment?standId=${standId}` },
    { label: plots.add, href: `/plot?standId=${standId}` },
    { label: notes.add, href: newNoteHref({ targetType: 'stand', targetId: standId }) },
  ];
  return (
    <Inline>
      {links.map(({ label, href }) => (
        <Button
          key={href}
          tone="tinted"
          label={label}
          onPress={() => router.navigate(href)}
          style={[styles.button, { flexBasis: BUTTON_WIDTH * fontScale }]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
