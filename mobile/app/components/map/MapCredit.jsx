import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../constants/theme';
import { useCoverage } from '../../hooks/useCoverage';
import { AppText } from '../AppText';

/** Says whose roads these are, just above whatever covers the map. */
export function MapCredit({ bottom }) {
  const { t } = useTranslation();
  const isSample = useCoverage().regions?.some(({ sample }) => sample);
  return (
    <AppText variant="tiny" maxScale={1.3} style={[styles.credit, { bottom }]}>
      {t(isSample ? 'map.sampleCredit' : 'map.credit')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.lg,
    margin: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: palette.veil,
    pointerEvents: 'none',
  },
});
