import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** The frame of a map and its sheet. `children` is a function of the height that they have. */
export function MapScreen({ children }) {
  const [height, setHeight] = useState(useWindowDimensions().height);
  // On web, a screen that lies under another is laid out with no size.
  const measure = ({ nativeEvent: { layout } }) => layout.height && setHeight(layout.height);
  return (
    <View style={styles.screen} onLayout={measure}>
      {children(height)}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
