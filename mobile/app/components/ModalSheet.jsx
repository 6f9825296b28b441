import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, sizes, spacing } from '../constants/theme';
import { ToastOutlet } from '../context/MessagesContext';
import { BackStep } from '../navigation/BackStep';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';

/** A sheet that blocks the screen until closed. A `tall` one keeps its height as content loads. */
export function ModalSheet({ title, tall, onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top + spacing.xl }]}>
        <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <RoundButton
              kind="bare"
              icon="close"
              color={palette.text}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </View>
      <ToastOutlet />
      <BackStep onBack={onClose} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.page,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.page,
  },
  tall: { flexGrow: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
});
