import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** The scrolling content of a Page. It stays clear of the keyboard. */
export function ScrollBody({ children }) {
  // The keyboard's place is given on the screen, and this view's under the title bar.
  const [top, setTop] = useState(0);
  const measure = ({ currentTarget }) => currentTarget?.measureInWindow((x, y) => setTop(y));
  return (
    <View style={styles.fill} onLayout={measure}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.gutter },
});
