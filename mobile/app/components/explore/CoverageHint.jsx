import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boundsOverlap, centreOf, widthDeg } from '../../../../core/bounds.js';
import { metresBetween } from '../../../../core/geometry.js';
import { palette, radii, shadows, spacing } from '../../constants/theme';
import { useCoverage } from '../../hooks/useCoverage';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** A region that takes less of the view's width is a speck. */
const MIN_SHARE_OF_VIEW = 0.03;

/** Where the view shows no catalogue, offers the nearest region that has one. */
export function CoverageHint({ view, onGo }) {
  const { t } = useTranslation();
  const { regions } = useCoverage();
  if (!regions || !view) return null;
  const inView = regions.filter(({ bbox }) => boundsOverlap(bbox, view.bounds));
  const minWidth = widthDeg(view.bounds) * MIN_SHARE_OF_VIEW;
  if (inView.some(({ bbox }) => widthDeg(bbox) >= minWidth)) return null;
  const problem = inView.length > 0 ? 'explore.tooFar' : 'explore.notCovered';

  const awayM = ({ bbox }) => metresBetween(centreOf(bbox), view.centre);
  const [nearest] = [...regions].sort((first, second) => awayM(first) - awayM(second));

  return (
    <View style={styles.card}>
      <AppText variant="strong" centred>
        {t(nearest ? problem : 'explore.noRegions')}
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
