import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import type { Texts } from '@/constants/translations/catalogue';
import type { Entry } from '@/domain/schema/entities';
import { findFieldSpec } from '@/domain/schema/field-tables';
import type { Comparison } from '@/domain/sync/conflicts/compare';
import type { CardPreview } from '@/domain/sync/conflicts/preview';
import { addUnit, listShownFields, nameField } from '@/utils/describe-field';
import { recordName, wordDifferences, wordValue, type Wording } from '@/utils/word-changes';

import { SIDE_COLORS } from './OutlineComparison';

/** Bringing a whole plan forward gives thousands of rows, which would bury the card's buttons. */
const ROWS_AT_A_TIME = 20;

type Row = readonly [label: string, mine: string, server: string];

interface Props {
  readonly title: string;
  readonly preview: CardPreview;
  /** The server's records that stand in the way. */
  readonly obstacles: readonly Entry[];
  readonly wording: Wording;
}

function shareOr(otherwise: string, record: object | undefined, { common }: Texts): string {
  return record && 'areaSharePct' in record
    ? common.percent(Number(record.areaSharePct))
    : otherwise;
}

function rowsOf(comparison: Comparison, { title, preview, wording }: Props): Row[] {
  const { entity, id, mine, server, deletedOnServer, fields } = comparison;
  const { texts } = wording;
  const { sides } = texts.sync;
  const isMerged = preview.heir?.isMerged && preview.heir.gone.id === id;
  const deleted = isMerged ? texts.conflicts.mergedAway : sides.deleted;
  const name = recordName(entity, id, wording);
  if (!mine)
    return [
      [
        name,
        comparison.theirs === 'merged' ? texts.conflicts.mergedAway : sides.deleted,
        sides.present,
      ],
    ];
  if (!server && (!deletedOnServer || fields.length === 0))
    return [
      deletedOnServer
        ? [name, sides.present, deleted]
        : [name, shareOr(sides.added, mine, texts), sides.absent],
    ];
  return listShownFields(fields).map((field) => {
    // An area is worded with its unit.
    const spec = field === 'areaHa' ? undefined : findFieldSpec(field);
    const named = addUnit(nameField(field, texts, mine), spec, texts);
    const label = name === title ? named : `${name}: ${named}`;
    return [
      label,
      wordValue(field, mine, wording),
      server ? wordValue(field, server, wording) : deleted,
    ];
  });
}

/** What colleagues have changed besides, and what becomes of it. */
function wordTheirs({ title, preview, wording }: Props): string[] {
  return (['lost', 'merged', 'kept'] as const).flatMap((fate) => {
    const lines = preview.comparisons.flatMap(
      ({ entity, id, server = {}, serverBefore, theirs }) => {
        const sides = [{ ...server, ...serverBefore }, server] as const;
        const changes =
          theirs === fate && wordDifferences(Object.keys(serverBefore), sides, wording);
        const name = recordName(entity, id, wording);
        return changes ? (name === title ? changes : `${name}: ${changes}`) : [];
      },
    );
    return lines.length > 0 ? wording.texts.conflicts.theirs[fate](lines.join('; ')) : [];
  });
}

export function ComparisonTable(props: Props): ReactElement {
  const { preview, obstacles, wording } = props;
  const { comparisons, volumes } = preview;
  const texts = wording.texts.sync;
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const allRows = [
    ...comparisons.flatMap((comparison) => rowsOf(comparison, props)),
    ...obstacles.map(({ entity, record }): Row => [
      recordName(entity, record.id, wording),
      texts.sides.absent,
      shareOr(texts.sides.added, record, wording.texts),
    ]),
  ];
  const rows = allRows.slice(0, shownCount);
  if (volumes) {
    const { count } = wording.format;
    rows.push([wording.texts.conflicts.planVolume, count(volumes.mine), count(volumes.server)]);
  }

  return (
    <>
      {rows.length === 0 ? (
        <AppText>{texts.noDifference}</AppText>
      ) : (
        <View>
          <View style={styles.row}>
            <View style={styles.label} />
            <AppText variant="label" color={SIDE_COLORS.mine} style={styles.cell}>
              {texts.mine}
            </AppText>
            <AppText variant="label" color={SIDE_COLORS.server} style={styles.cell}>
              {texts.server}
            </AppText>
          </View>
          {rows.map(([label, mine, server], index) => (
            <View
              key={index}
              accessible
              role="group"
              aria-label={`${label}: ${texts.mine} ${mine}, ${texts.server} ${server}`}
              style={[styles.row, styles.divided]}
            >
              <AppText variant="secondary" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="strong" style={styles.cell}>
                {mine}
              </AppText>
              <AppText variant="strong" style={styles.cell}>
                {server}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {allRows.length > shownCount && (
        <Button
          tone="grey"
          icon="chevron-down"
          label={texts.more(allRows.length - shownCount)}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
      {wordTheirs(props).map((line) => (
        <AppText key={line} variant="secondary">
          {line}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.tight,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { flex: 4 },
  cell: { flex: 3 },
});
