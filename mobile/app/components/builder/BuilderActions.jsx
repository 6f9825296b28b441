import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setEnd } from '../../../../core/draft.js';
import { roadEndOf } from '../../../../core/place.js';
import { palette, sizes, spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useIsWide } from '../../hooks/useIsWide';
import { TextLimit } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Notice } from '../Notice';
import { RideButtons } from '../RideButtons';
import { useProblemText } from './useProblemText';

const START_PROBLEMS = ['noOrigin', 'origin_off_road', 'origin_cut_off'];

function BuildProblem({ problem }) {
  const { t } = useTranslation();
  const { draft, setDraft } = useDraft();
  const problemText = useProblemText();
  return (
    <TextLimit value={1.3}>
      <Notice tone="error" text={problemText(draft.plan, problem)} />
      {START_PROBLEMS.includes(problem.code) && (
        <Chip
          icon="flag-outline"
          label={t('builder.startAtFirstRoad')}
          onPress={() =>
            setDraft((route) => setEnd(route, 'start', roadEndOf(route.plan, 'start')))
          }
        />
      )}
    </TextLimit>
  );
}

/** The bar under the sheet, always in reach: Build, and what can be done with the route. */
export function BuilderActions({ route, build, isBuilding, problem, onFill, onLayout }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const { roads } = useDraft();
  const main =
    roads.length === 0
      ? { icon: 'sparkles', label: t('suggest.fill'), onPress: onFill }
      : {
          icon: 'trail-sign',
          label: t(isBuilding ? 'builder.building' : 'builder.build'),
          busy: isBuilding,
          onPress: isBuilding ? undefined : build,
        };
  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, { paddingBottom: bottom + spacing.md }, isWide && styles.wide]}
    >
      {problem && <BuildProblem problem={problem} />}
      <RideButtons route={route} buildButton={<Button {...main} style={styles.build} />} />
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
