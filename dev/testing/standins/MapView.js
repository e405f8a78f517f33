import { View } from 'react-native';

/** Draws nothing. Tests read the map's props from the element whose test id is `map-view`. */
export function MapView(props) {
  return <View testID="map-view" {...props} />;
}
