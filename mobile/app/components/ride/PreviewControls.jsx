import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shadows, spacing } from '../../constants/theme';
import { Chip } from '../Chip';

const PACES = [1, 4, 16, 64];

export function PreviewControls({ feed }) {
  const { t } = useTranslation();
  const [pace, setPace] = useState(feed.pace);

  function speedUp() {
    const next = PACES[(PACES.indexOf(pace) + 1) % PACES.length];
    feed.setPace(next);
    setPace(next);
  }

  return (
    <View style={styles.row}>
      <Chip
        repeats
        icon="play-forward"
        label={t('ride.pace', { pace })}
        onPress={speedUp}
        style={shadows.float}
      />
      <Chip
        icon="shuffle"
        label={t('ride.wrongTurn')}
        onPress={feed.takeWrongTurn}
        style={shadows.float}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
});
