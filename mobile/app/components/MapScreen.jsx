import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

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

const styles = StyleSheet.create({
  // A browser scrolls a 'hidden' box to reach a focused control, which shifts the whole screen.
  screen: { flex: 1, overflow: Platform.OS === 'web' ? 'clip' : 'hidden' },
});
