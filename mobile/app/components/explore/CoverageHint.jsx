import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boundsOverlap, centreOf } from '../../../../core/bounds.js';
import { metresBetween } from '../../../../core/geometry.js';
import { palette, radii, shadows, spacing } from '../../constants/theme';
import { useCoverage } from '../../hooks/useCoverage';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** Where the view has no catalogue, offers the nearest region that has. */
export function CoverageHint({ view, onGo }) {
  const { t } = useTranslation();
  const { regions } = useCoverage();
  if (!regions || !view || regions.some(({ bbox }) => boundsOverlap(bbox, view.bounds)))
    return null;

  const awayM = ({ bbox }) => metresBetween(centreOf(bbox), view.centre);
  const [nearest] = [...regions].sort((first, second) => awayM(first) - awayM(second));

  return (
    <View style={styles.card}>
      <AppText variant="strong" centred>
        {t(nearest ? 'explore.notCovered' : 'explore.noRegions')}
      </AppText>
      {nearest && (
        <Button
          kind="secondary"
          icon="arrow-forward"
          label={t(nearest.sample ? 'explore.goToSample' : 'explore.goTo', { name: nearest.name })}
          onPress={() => onGo(nearest.bbox)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: palette.white,
    ...shadows.float,
  },
});
