import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Chip } from '../components/Chip';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { RideButtons } from '../components/RideButtons';
import { RouteNotices } from '../components/RouteNotices';
import { RoutePreview, RouteStops } from '../components/routes/RouteOverview';
import { useDeleteRoute } from '../components/routes/useDeleteRoute';
import { useSavedRoute } from '../components/routes/useSavedRoute';
import { ScrollBody } from '../components/ScrollBody';
import { palette, spacing } from '../constants/theme';
import { useMessages } from '../context/MessagesContext';
import { useRoutes } from '../context/RoutesContext';
import { useOpenInBuilder } from '../hooks/useOpenInBuilder';

export function RouteDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { duplicate } = useRoutes();
  const { summary, route } = useSavedRoute(params.id);
  const openInBuilder = useOpenInBuilder();
  const deleteRoute = useDeleteRoute();
  const name = summary?.name ?? route?.name;

  async function copy() {
    const saved = await duplicate(route);
    if (!saved) return;
    toast(t('routes.duplicated', { name: saved.name }), { tone: 'success' });
    navigation.popTo('Tabs');
  }

  async function remove() {
    if (await deleteRoute({ id: params.id, name })) navigation.popTo('Tabs');
  }

  const action = (label, icon, onPress, disabled = !route) => (
    <Chip
      icon={icon}
      label={t(label)}
      onPress={onPress}
      disabled={disabled}
      style={styles.action}
    />
  );

  return (
    <Page back title={name}>
      <ScrollBody>
        {route === undefined && <ActivityIndicator color={palette.orange} />}
        {route === null && <Notice tone="error" text={t('routes.unreadableWhy')} />}
        {route && <RoutePreview route={route} />}
        <View style={styles.actions}>
          {action('routes.edit', 'create-outline', () => openInBuilder(route))}
          {action('sharing.action', 'share-social-outline', () =>
            navigation.navigate('Share', params),
          )}
          {action('routes.duplicate', 'copy-outline', copy)}
          {action('routes.delete', 'trash-outline', remove, false)}
        </View>
        {route && <RouteNotices route={route} />}
        {route && <RouteStops route={route} />}
      </ScrollBody>
      {route && (
        <View style={styles.bar}>
          <RideButtons route={route} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.white,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: '40%' },
});
