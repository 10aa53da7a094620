import { View } from 'react-native';

export default function MapView(props) {
  return <View {...props} />;
}

export function Polygon(props) {
  return <View testID="polygon" {...props} />;
}
