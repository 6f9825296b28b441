import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, sizes, spacing, tones } from '../constants/theme';
import { BackStep } from '../navigation/BackStep';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

function Card(props) {
  const { title, message, field, choices, confirmLabel, cancelLabel } = props;
  const { tone = 'info', icon, onAnswer } = props;
  const { t } = useTranslation();
  const [text, setText] = useState(field?.initial ?? '');
  const [hasTried, setHasTried] = useState(false);
  const problem = field?.validate?.(text);

  const dismiss = () => onAnswer(null);
  const accept = () => (problem ? setHasTried(true) : onAnswer(text));

  return (
    <View style={styles.card}>
      <View style={[styles.badge, { backgroundColor: tones[tone].ground }]}>
        <Icon name={icon ?? tones[tone].icon} size={36} color={tones[tone].color} />
      </View>
      <AppText role="heading" variant="title" centred style={styles.words}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" centred style={styles.words}>
          {message}
        </AppText>
      ) : null}
      {field && (
        <TextField
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          label={field.label}
          value={text}
          error={hasTried && problem}
          onChangeText={setText}
          onSubmitEditing={accept}
        />
      )}
      {choices?.map(({ label, value }, index) => (
        <Button
          key={label}
          kind={index === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={() => onAnswer(value)}
        />
      ))}
      <View style={[styles.buttons, !choices && styles.apart]}>
        {cancelLabel !== null && (
          <Button
            kind="plain"
            label={cancelLabel ?? t('common.cancel')}
            onPress={dismiss}
            style={styles.button}
          />
        )}
        {!choices && (
          <Button label={confirmLabel ?? t('common.ok')} onPress={accept} style={styles.button} />
        )}
      </View>
    </View>
  );
}

/**
 * Answers with a choice's value, the field's text ('' if there is none), or null when dismissed.
 * A new `id` swaps the card inside the same modal, since iOS cannot present one modal while another is leaving.
 */
export function Dialog({ id, needsAnswer, ...card }) {
  const dismiss = () => needsAnswer || card.onAnswer(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={dismiss}
      aria-label={card.title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Card key={id} {...card} />
        </ScrollView>
      </KeyboardAvoidingView>
      <BackStep onBack={dismiss} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    width: '100%',
    maxWidth: sizes.panel,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: 30,
    backgroundColor: palette.white,
  },
  badge: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.pill },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  apart: { marginTop: spacing.sm },
  // A browser would otherwise let one long word widen the text past the card.
  words: { maxWidth: '100%' },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
