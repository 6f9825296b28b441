import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, sizes, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { TextLimit } from '../AppText';
import { Button } from '../Button';
import { RideButtons } from '../RideButtons';
import { BuildProblem } from './BuildProblem';

/** The bar under the sheet, always in reach: Build, and what can be done with the route. */
export function BuilderActions({ route, build, isBuilding, problem, onLayout }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, { paddingBottom: bottom + spacing.md }, isWide && styles.wide]}
    >
      <TextLimit value={1.3}>{problem && <BuildProblem problem={problem} />}</TextLimit>
      <RideButtons
        route={route}
        buildButton={
          <Button
            icon="trail-sign"
            label={t(isBuilding ? 'builder.building' : 'builder.build')}
            busy={isBuilding}
            onPress={isBuilding ? undefined : build}
            style={styles.build}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.white,
  },
  build: { flex: 1.6 },
  wide: { width: sizes.panel },
});
