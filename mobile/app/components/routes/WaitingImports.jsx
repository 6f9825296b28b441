import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useConnection } from '../../hooks/useConnection';
import { useImports } from '../../context/ImportsContext';
import { useSharedRoads } from '../../sharing/useSharedRoutes';
import { describeFailure } from '../../utils/format';
import { Chip } from '../Chip';
import { Group } from '../Group';
import { Row } from '../Row';

/** Shared routes that have arrived but are not yet in the Route Builder. */
export function WaitingImports() {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { waiting, change, discard } = useImports();
  const { error, refetch } = useSharedRoads(waiting.find(({ isHeld }) => !isHeld));
  if (waiting.length === 0) return null;

  function stateOf({ isHeld }) {
    if (isHeld) return t('importing.held');
    if (!isOnline) return t('importing.whenOnline');
    return error ? describeFailure(error) : t('importing.opening');
  }

  return (
    <Group title={t('importing.waiting')}>
      {waiting.map((entry) => (
        <View key={entry.id}>
          <Row icon="download-outline" label={entry.shared.name} detail={stateOf(entry)} />
          <View style={styles.actions}>
            {entry.isHeld && (
              <Chip
                icon="open-outline"
                label={t('importing.open')}
                onPress={() => change(entry.id, { isHeld: false })}
              />
            )}
            {!entry.isHeld && isOnline && error && (
              <Chip icon="refresh" label={t('common.retry')} onPress={() => refetch()} />
            )}
            <Chip icon="close" label={t('importing.discard')} onPress={() => discard(entry.id)} />
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
});
