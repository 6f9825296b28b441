import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { metresBetween } from '../../../../core/geometry.js';
import { palette, radii, shadows, sizes, spacing } from '../../constants/theme';
import { usePosition } from '../../context/PositionContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Touchable } from '../Touchable';

const STILL_HERE_M = 50;

function End({ plan, field, caption }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = usePosition();
  const place = plan[field];

  // The stored label is the coordinates: "Current location" would mislead later, or a friend.
  function nameOf() {
    if (!place) return t(`builder.choose.${field}`);
    if (!place.fromDevice) return place.label;
    if (position && metresBetween(place, position) < STILL_HERE_M) return t('places.current');
    return plan.followsDevice === field ? t('builder.whereYouWere') : place.label;
  }
  const name = nameOf();

  return (
    <Touchable
      aria-label={`${caption}: ${name}`}
      onPress={() => navigation.navigate('PlacePicker', { field })}
      style={styles.end}
    >
      <Icon
        name={field === 'start' ? 'location' : 'flag'}
        color={field === 'start' ? palette.orange : palette.text}
      />
      <View style={styles.fill}>
        <AppText variant="tiny" color="muted">
          {caption}
        </AppText>
        <AppText variant="strong" color={place ? 'text' : 'orangeText'} numberOfLines={1}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

/** From and To. A round trip has no To. */
export function EndsCard({ plan, onSwap }) {
  const { t } = useTranslation();
  const isOneWay = plan.tripType === 'oneway';
  return (
    <View style={styles.card}>
      <View style={styles.fill}>
        <End
          plan={plan}
          field="start"
          caption={t(isOneWay ? 'builder.origin' : 'builder.originAndBack')}
        />
        {isOneWay && <View style={styles.rule} />}
        {isOneWay && <End plan={plan} field="finish" caption={t('builder.destination')} />}
      </View>
      {isOneWay && (
        <RoundButton
          kind="filled"
          icon="swap-vertical"
          label={t('builder.swap')}
          onPress={onSwap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.orange,
    backgroundColor: palette.white,
    ...shadows.card,
  },
  end: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  rule: { height: 1, marginLeft: 32, backgroundColor: palette.line },
  fill: { flex: 1 },
});
