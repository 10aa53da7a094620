import { Component } from 'react';
import { View } from 'react-native';

const SAFE_AREA = { top: 59, bottom: 0 };
const COMMAND_DELAY_MS = 10;
const ELSEWHERE = { longitude: 0, latitude: 0, longitudeDelta: 90, latitudeDelta: 90 };
const RADIANS = Math.PI / 180;

const toMercator = (latitude) => Math.asinh(Math.tan(latitude * RADIANS)) / RADIANS;
const toLatitude = (mercator) => Math.atan(Math.sinh(mercator * RADIANS)) / RADIANS;

/**
 * Behaves as react-native-maps does over MapKit. It fits a region inside the safe area, answers a
 * measurement before an earlier command, and is silent about a command that changes nothing. The
 * first `initialRegion` counts whenever it comes, and a late one reports a start with no end.
 */
export default class MapView extends Component {
  region = this.props.initialRegion ?? ELSEWHERE;
  hasInitialRegion = !!this.props.initialRegion;

  componentDidUpdate() {
    const { initialRegion } = this.props;
    if (this.hasInitialRegion || !initialRegion) return;
    this.hasInitialRegion = true;
    this.later(() => this.moveTo(initialRegion));
  }

  componentWillUnmount() {
    this.isGone = true;
  }

  later(step) {
    setTimeout(() => this.isGone || step(), COMMAND_DELAY_MS);
  }

  moveTo(region) {
    this.props.onRegionChangeStart();
    this.region = region;
  }

  animateToRegion(region) {
    this.later(() => {
      if (JSON.stringify(region) === JSON.stringify(this.region)) return;
      this.moveTo(region);
      this.props.onRegionChangeComplete();
    });
  }

  async coordinateForPoint({ x, y }) {
    const { latitude, longitude, latitudeDelta, longitudeDelta } = this.region;
    const [north, south] = [1, -1].map((side) => toMercator(latitude + (side * latitudeDelta) / 2));
    const { width } = this.size;
    const height = this.size.height - SAFE_AREA.top - SAFE_AREA.bottom;
    const perPoint = Math.max(longitudeDelta / width, (north - south) / height);
    return {
      longitude: longitude + perPoint * (x - width / 2),
      latitude: toLatitude((north + south) / 2 - perPoint * (y - SAFE_AREA.top - height / 2)),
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
