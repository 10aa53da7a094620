import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { boxAroundBoxes, boxOf } from '@/domain/geometry/box';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import type { OutlineSides } from '@/domain/sync/conflicts/card-sides';
import { useTexts } from '@/hooks/useTexts';

const [WIDTH, HEIGHT, MARGIN] = [300, 170, 8];
export const SIDE_COLORS = { mine: colors.accentText, server: colors.warningText } as const;

interface Props extends OutlineSides {
  /** For two sides that are not mine and the server's. */
  readonly names?: readonly string[];
  readonly label?: string;
}

/** My outlines or lines, solid, over the server's, dashed, at one scale with north up. */
export function OutlineComparison({ mine, server, names, label }: Props): ReactElement {
  const texts = useTexts().sync;
  const [west, south, east, north] = boxAroundBoxes([...mine, ...server].map(boxOf));
  const plane = localPlaneAt([(west + east) / 2, (south + north) / 2]);
  const [halfWidth, halfHeight] = plane.toMetres([east, north]);
  const scale = Math.min((WIDTH / 2 - MARGIN) / halfWidth, (HEIGHT / 2 - MARGIN) / halfHeight);
  const pathOf = (side: OutlineSides['mine']): string =>
    side
      .flatMap(({ type, coordinates }) => (type === 'Polygon' ? coordinates : [coordinates]))
      .map((ring) =>
        ring
          .map(plane.toMetres)
          .map(([x, y]) => `${(x * scale).toFixed(1)} ${(-y * scale).toFixed(1)}`),
      )
      .map((corners) => `M${corners.join('L')}`)
      .join('');
  const isOfLines = [...mine, ...server].every(({ type }) => type === 'LineString');
  const look = { strokeWidth: 2, fillOpacity: isOfLines ? 0 : 0.15, fillRule: 'evenodd' } as const;

  return (
    <View role="img" aria-label={label ?? texts.bothOutlines} style={styles.frame}>
      <Svg height={HEIGHT} width="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        <Path {...look} d={pathOf(mine)} stroke={SIDE_COLORS.mine} fill={SIDE_COLORS.mine} />
        <Path
          {...look}
          d={pathOf(server)}
          stroke={SIDE_COLORS.server}
          fill={SIDE_COLORS.server}
          strokeDasharray="6 4"
        />
      </Svg>
      <View style={styles.legend}>
        <AppText variant="label" color={SIDE_COLORS.mine}>
          —— {names?.[0] ?? texts.mine}
        </AppText>
        <AppText variant="label" color={SIDE_COLORS.server}>
          - - - {names?.[1] ?? texts.server}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.page, borderRadius: radii.banner, padding: spacing.tight },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: spacing.gutter },
});
