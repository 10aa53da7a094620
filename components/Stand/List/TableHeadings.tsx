import lowerFirst from 'lodash/lowerFirst';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, spacing } from '@/constants/theme';
import { nextOrder } from '@/domain/stand-list/sort-stands';
import { useTexts } from '@/hooks/useTexts';
import { changeStandOrder, useStandOrderStore } from '@/store/StandFilterStore';

import { nameColumn, nameHeading, type Column } from './table-columns';

export function cellStyleOf({ width, grows, isNumber }: Column): ViewStyle {
  return {
    width,
    flexGrow: grows ? 1 : 0,
    flexDirection: isNumber ? 'row-reverse' : 'row',
    alignItems: 'center',
    paddingLeft: isNumber ? 0 : spacing.tight,
    paddingRight: isNumber ? spacing.card : 0,
  };
}

interface Props {
  readonly columns: readonly Column[];
  readonly height: number;
}

export function TableHeadings({ columns, height }: Props): ReactElement {
  const texts = useTexts();
  const { review } = texts;
  const order = useStandOrderStore();
  return (
    <View style={[styles.headings, { height }]}>
      {columns.map((column) => {
        const isSorted = column.by === order.by;
        const name = lowerFirst(nameColumn(column.by, texts));
        const color = isSorted ? colors.accentText : colors.text;
        return (
          <Touchable
            key={column.by}
            aria-label={isSorted ? review.sortedBy(name, order.isDescending) : review.sortBy(name)}
            onPress={() => changeStandOrder(nextOrder(order, column.by))}
            style={cellStyleOf(column)}
          >
            <AppText
              variant="label"
              color={color}
              style={[styles.name, column.isNumber && styles.number]}
            >
              {nameHeading(column.by, texts)}
            </AppText>
            {isSorted && (
              <Icon name={order.isDescending ? 'arrow-down' : 'arrow-up'} size={14} color={color} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', backgroundColor: colors.divider },
  name: { flexShrink: 1 },
  number: { textAlign: 'right' },
});
