import { View } from 'react-native';

export default function LeafletMap(props) {
  return <View testID="map" {...props} />;
}
