import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { Group } from '../components/Group';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { RouteRow } from '../components/routes/RouteRow';
import { UnsavedDraft } from '../components/routes/UnsavedDraft';
import { useDeleteRoute } from '../components/routes/useDeleteRoute';
import { WaitingImports } from '../components/routes/WaitingImports';
import { Row } from '../components/Row';
import { spacing } from '../constants/theme';
import { useRoutes } from '../context/RoutesContext';

export function RoutesScreen({ navigation }) {
  const { t } = useTranslation();
  const { summaries, unreadableIds, status, refresh } = useRoutes();
  const deleteRoute = useDeleteRoute();

  const whenEmpty = {
    ready: unreadableIds.length === 0 && (
      <View style={styles.empty}>
        <Icon name="trail-sign-outline" size={56} />
        <AppText variant="strong" centred>
          {t('routes.empty')}
        </AppText>
        <Button
          kind="secondary"
          label={t('routes.goExplore')}
          onPress={() => navigation.navigate('Explore')}
        />
      </View>
    ),
    failed: (
      <View style={styles.empty}>
        <Notice tone="error" text={t('routes.failed.list')} />
        <Button kind="secondary" label={t('common.retry')} onPress={refresh} />
      </View>
    ),
  };

  const unreadable = unreadableIds.length > 0 && (
    <Group>
      {unreadableIds.map((id) => (
        <Row
          key={id}
          icon="alert-circle"
          label={t('routes.unreadable')}
          detail={t('routes.unreadableWhy')}
          onPress={() => deleteRoute({ id })}
        />
      ))}
    </Group>
  );

  return (
    <Page
      title={t('tabs.routes')}
      action={
        <Chip
          icon="download-outline"
          label={t('importing.action')}
          onPress={() => navigation.navigate('Import')}
        />
      }
    >
      <FlatList
        data={summaries}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <WaitingImports />
            <UnsavedDraft />
          </View>
        }
        ListEmptyComponent={whenEmpty[status] || null}
        ListFooterComponent={unreadable || null}
        renderItem={({ item }) => (
          <View testID="saved-route">
            <Group>
              <RouteRow
                summary={item}
                onPress={() => navigation.navigate('RouteDetail', { id: item.id })}
              />
            </Group>
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  header: { gap: spacing.md },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
