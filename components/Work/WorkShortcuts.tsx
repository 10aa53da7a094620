import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { hasOldFigures } from '@/domain/rules/figures-this-year';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { Stand } from '@/domain/schema/stand';
import { useChildren } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { nameTreatment } from '@/utils/describe-treatment';

import { buildWorkHref } from './open-work';

interface ShortcutProps {
  readonly subject: string;
  readonly action: string;
  readonly href: string;
  readonly background: string;
}

function Shortcut({ subject, action, href, background }: ShortcutProps): ReactElement {
  return (
    <Touchable
      aria-label={`${subject}. ${action}`}
      onPress={() => router.navigate(href)}
      style={[styles.shortcut, { backgroundColor: background }]}
    >
      <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {subject}
      </AppText>
      <AppText variant="label" color={colors.accentText} maxFontSizeMultiplier={1.3}>
        {action}
      </AppText>
    </Touchable>
  );
}

interface Props {
  readonly stand: Stand;
  /** For the resting sheet, which has no list of treatments. It offers the one that is due. */
  readonly offersWork?: boolean;
}

/** What brings an old plan up to date, in one row. */
export function WorkShortcuts({ stand, offersWork }: Props): ReactElement | null {
  const texts = useTexts();
  const { work } = texts;
  const thisYear = new Date().getFullYear();
  const treatments = byUrgency(useChildren('treatment', stand.id));
  const due = treatments.find(
    ({ category, plannedYear }) =>
      offersWork && category !== 'noAction' && (plannedYear ?? thisYear) <= thisYear,
  );
  const oldYear = hasOldFigures(stand, thisYear) && stand.inventoryYear;
  if (!due && !oldYear) return null;
  return (
    <Inline>
      {!!oldYear && (
        <Shortcut
          subject={work.figuresFrom(oldYear)}
          action={work.bringUp}
          href={`/bring-forward?id=${stand.id}`}
          background={colors.warningTint}
        />
      )}
      {due && (
        <Shortcut
          subject={nameTreatment(due, texts)}
          action={`${work.carriedOut}?`}
          href={buildWorkHref(stand.id, due)}
          background={colors.accentTint}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.input,
  },
});
