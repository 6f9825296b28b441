import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { useDraft } from '../../context/DraftContext';
import { useDistanceText } from '../../hooks/useDistanceText';
import { Button } from '../Button';

export function PicksBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roads } = useDraft();
  const count = roads.length;
  const length = useDistanceText()(roads.reduce((sum, { lengthM }) => sum + lengthM, 0));
  const open = t('picks.open', { count });
  return (
    <Button
      kind={count > 0 ? 'primary' : 'white'}
      icon="trail-sign"
      label={t('picks.badge', { count })}
      detail={count > 0 && length}
      aria-label={count > 0 ? `${open}, ${length}` : open}
      onPress={() => navigation.navigate('Builder')}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.touch,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    ...shadows.float,
  },
});
