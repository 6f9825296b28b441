import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PICKS } from '../../../../core/limits.js';
import { buildFits, roadsOf, statusOf } from '../../../../core/route.js';
import { palette, radii, spacing } from '../../constants/theme';
import { AppText, TextLimit } from '../AppText';
import { RouteFigures } from '../RouteFigures';
import { RouteActions } from './RouteActions';

// The header never scrolls, so it must leave room for the list below it.
const MAX_TEXT_GROWTH = 1.2;

const STATUS_GROUNDS = { draft: palette.fill, built: palette.successTint, stale: palette.tint };

/** The route's name and state and, once it has been built, its figures. */
export function BuilderHeader({ route, onRebuild }) {
  const { t } = useTranslation();
  const status = statusOf(route);
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText
          maxScale={MAX_TEXT_GROWTH}
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.name}
        >
          {route.name || t('builder.title')}
        </AppText>
        <AppText maxScale={MAX_TEXT_GROWTH} variant="label" color="muted">
          {t('builder.roads', { count: roadsOf(route.plan).length, max: MAX_PICKS })}
        </AppText>
        <AppText
          maxScale={MAX_TEXT_GROWTH}
          role="status"
          testID="route-status"
          variant="label"
          style={[styles.status, { backgroundColor: STATUS_GROUNDS[status] }]}
        >
          {t(`builder.status.${status}`)}
        </AppText>
      </View>
      {status !== 'draft' && <RouteFigures route={route} />}
      {buildFits(route) && (
        <TextLimit value={MAX_TEXT_GROWTH}>
          <View style={styles.actions}>
            <RouteActions route={route} onRebuild={onRebuild} style={styles.action} />
          </View>
        </TextLimit>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  name: { flex: 1 },
  status: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.md, overflow: 'hidden' },
});
