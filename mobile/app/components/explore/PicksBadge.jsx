import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { Button } from '../Button';

export function PicksBadge({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind={count > 0 ? 'primary' : 'white'}
      icon="trail-sign"
      label={t('picks.badge', { count })}
      aria-label={t('picks.open', { count })}
      onPress={() => navigation.navigate('Builder')}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.touch,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    ...shadows.float,
  },
});
