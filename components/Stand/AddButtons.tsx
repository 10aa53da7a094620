import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Inline } from '@/components/Layout/Inline';
import { newNoteHref } from '@/components/Note/NoteList';
import { useTexts } from '@/hooks/useTexts';

export function AddButtons({ standId }: { readonly standId: string }): ReactElement {
  const { treatments, plots, notes, terms } = useTexts();
  const { treatment, samplePlot, note } = terms.entities;
  const links = [
    { name: treatment, label: treatments.add, href: `/treatment?standId=${standId}` },
    { name: samplePlot, label: plots.add, href: `/plot?standId=${standId}` },
    { name: note, label: notes.add, href: newNoteHref({ targetType: 'stand', targetId: standId }) },
  ];
  return (
    <Inline>
      {links.map(({ name, label, href }) => (
        <Button
          key={href}
          tone="tinted"
          icon="add"
          label={name}
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={styles.button}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: 2, paddingLeft: 2, paddingRight: 6 },
});
