import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

/** A screen with a title bar. One with `back` lies over the tabs, so it clears the home bar too. */
export function Page({ title, back, action, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, back && { paddingBottom: bottom }]}>
      <View style={[styles.bar, { paddingTop: top }]}>
        <View style={[styles.column, styles.titleRow]}>
          {back && (
            <RoundButton
              kind="bare"
              icon="arrow-back"
              label={t('common.back')}
              onPress={navigation.goBack}
              style={styles.back}
            />
          )}
          <AppText
            role="heading"
            variant="title"
            maxScale={1.5}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {action}
        </View>
      </View>
      <View style={[styles.column, styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { backgroundColor: palette.white, borderBottomWidth: 1, borderBottomColor: palette.line },
  column: { width: '100%', maxWidth: sizes.page, alignSelf: 'center' },
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  back: { marginLeft: -spacing.md },
  fill: { flex: 1 },
  // A browser would otherwise let one long word widen it.
  title: { flex: 1, minWidth: 0 },
});
