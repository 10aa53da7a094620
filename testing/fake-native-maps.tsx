import { Component } from 'react';
import { View } from 'react-native';

/** Shows exactly the region it is sent to. Like the real map, it waits for its layout. */
export default class MapView extends Component {
  animateToRegion(region) {
    this.region = region;
  }

  async coordinateForPoint({ x, y }) {
    const { latitude, longitude, latitudeDelta, longitudeDelta } =
      this.region ?? this.props.initialRegion;
    return {
      longitude: longitude + longitudeDelta * (x / this.size.width - 0.5),
      latitude: latitude - latitudeDelta * (y / this.size.height - 0.5),
    };
  }

  onLayout = (event) => {
    this.size = event.nativeEvent.layout;
    this.props.onLayout(event);
  };

  render() {
    return <View {...this.props} onLayout={this.onLayout} />;
  }
}

export const Polygon = (props) => <View testID="polygon" {...props} />;
export const Polyline = (props) => <View testID="polyline" {...props} />;
export const Circle = (props) => <View testID="circle" {...props} />;
export const UrlTile = (props) => <View testID="tiles" {...props} />;
