import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDistanceText } from '../../hooks/useDistanceText';
import { AppText } from '../AppText';
import { Choice } from '../Choice';

// The bands' floors, and a finer step where most real roads lie.
const SCORE_STEPS = [0, 10, 20, 40, 60, 80];

export function Filters({ filters, lengthSteps, onChange }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();

  const row = (field, label, steps, write) => (
    <View style={styles.filter}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <Choice
        label={label}
        value={filters[field]}
        options={steps.map((value) => ({
          value,
          label: value ? t('explore.atLeast', { value: write(value) }) : t('explore.any'),
        }))}
        onChange={(value) => onChange({ [field]: value })}
        style={styles.steps}
      />
    </View>
  );

  return (
    <View testID="filters" style={styles.filters}>
      {row('minScore', t('explore.minScore'), SCORE_STEPS, String)}
      {row('minLengthM', t('explore.minLength'), lengthSteps, distanceText)}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  steps: { gap: spacing.xs },
  filter: { gap: spacing.xs },
});
