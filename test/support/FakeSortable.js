import { View } from 'react-native';

/** react-native-sortables without gestures. A test ends a drag by firing `dragEnd` on an item. */
export default {
  Grid: ({ data, renderItem }) =>
    data.map((item, index) => <View key={item}>{renderItem({ item, index })}</View>),
  Handle: View,
};
