import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { PlacedPoint } from '@/components/Map/scene/place-points';
import { pointLook, TOUCH_SIZE } from '@/components/Map/scene/point-look';
import { radii } from '@/constants/theme';

import { MapLabel } from './MapLabel';

export const PointPicture = memo(function PointPicture({ point, pixel: [x, y] }: PlacedPoint) {
  const { svg, size, rotationDeg, label, halo, level } = pointLook(point);
  return (
    <>
      <View
        testID={`map-${point.kind}`}
        accessible={!!point.name}
        accessibilityLabel={point.name}
        accessibilityRole={point.tappable ? 'button' : 'image'}
        style={[
          styles.picture,
          { left: x - size / 2, top: y - size / 2, zIndex: level },
          { transform: [{ rotate: `${rotationDeg}deg` }], boxShadow: halo && `0 0 0 3px ${halo}` },
        ]}
      >
        <SvgXml xml={svg} width={size} height={size} />
      </View>
      {label && <MapLabel text={label} centre={[x, y + TOUCH_SIZE / 2 + 4]} />}
    </>
  );
}, isEqual);

const styles = StyleSheet.create({
  picture: { position: 'absolute', borderRadius: radii.round },
});
