import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { responsiveHeight } from 'react-native-responsive-dimensions';
import { palette, radii, shadows, sizes, spacing } from '../../constants/theme';
import { describeFailure } from '../../utils/format';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

const ICONS = {
  city: 'business-outline',
  town: 'business-outline',
  village: 'home-outline',
  pass: 'triangle-outline',
  street: 'trail-sign-outline',
  fuel: 'speedometer-outline',
  food: 'restaurant-outline',
  cafe: 'cafe-outline',
  lodging: 'bed-outline',
  viewpoint: 'eye-outline',
  attraction: 'camera-outline',
};

export function PlaceResults({ places, error, isCurrent, onChoose }) {
  const { t } = useTranslation();

  if (places.length === 0) {
    const text = error ? describeFailure(error) : t('places.none');
    return (
      isCurrent && <Notice tone={error ? 'error' : 'info'} text={text} style={shadows.float} />
    );
  }

  return (
    <ScrollView testID="place-results" keyboardShouldPersistTaps="handled" style={styles.card}>
      {places.map((place) => (
        <Touchable
          key={place.placeId ?? place.label}
          onPress={() => onChoose(place)}
          style={styles.row}
        >
          <Icon name={ICONS[place.kind] ?? 'location-outline'} />
          <View style={styles.names}>
            <AppText variant="strong" numberOfLines={2}>
              {place.label}
            </AppText>
            {place.detail ? (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {place.detail}
              </AppText>
            ) : null}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    // Short enough to stay above the keyboard.
    maxHeight: responsiveHeight(36),
    borderRadius: radii.lg,
    backgroundColor: palette.white,
    ...shadows.float,
  },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.fill,
  },
  names: { flex: 1 },
});
