import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { feedbackBlocker, feedbackLengthOf } from '../../../core/feedback.js';
import { MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '../../../core/limits.js';
import { readCallLog } from '../api/callLog';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Group } from '../components/Group';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ScrollBody } from '../components/ScrollBody';
import { TextField } from '../components/TextField';
import { Toggle } from '../components/Toggle';
import { spacing } from '../constants/theme';
import { useFeedback } from '../context/FeedbackContext';
import { useMessages } from '../context/MessagesContext';
import { defineRecord } from '../storage/record';
import { useStoredState } from '../storage/useStoredState';

const unsentRecord = defineRecord('feedback-text', z.string());
const LIMITS = { min: MIN_FEEDBACK_LENGTH, max: MAX_FEEDBACK_LENGTH };

export function FeedbackScreen() {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { submit, queuedCount } = useFeedback();
  const [message = '', setMessage] = useStoredState(unsentRecord, () => '');
  // The log is fixed when it is shown, so the rider sends just what they read.
  const [log, setLog] = useState(null);
  const [hasTried, setHasTried] = useState(false);
  const blocker = feedbackBlocker(message);

  async function send() {
    setHasTried(Boolean(blocker));
    if (blocker) return;
    setMessage('');
    setLog(null);
    try {
      await submit({ message, log });
    } catch {
      setMessage((typedSince) => message + typedSince);
      setLog(log);
      toast(t('feedback.failed'), { tone: 'error' });
    }
  }

  return (
    <Page back title={t('feedback.title')}>
      <ScrollBody>
        {queuedCount > 0 && (
          <Notice icon="time" text={t('feedback.waiting', { count: queuedCount })} />
        )}
        <View>
          <TextField
            multiline
            label={t('feedback.message')}
            placeholder={t('feedback.placeholder')}
            value={message}
            error={
              blocker && (hasTried || blocker === 'tooLong') && t(`feedback.${blocker}`, LIMITS)
            }
            onChangeText={setMessage}
            style={styles.message}
          />
          <AppText variant="caption" color="muted" style={styles.count}>
            {t('feedback.count', { length: feedbackLengthOf(message), ...LIMITS })}
          </AppText>
        </View>
        <Toggle
          label={t('feedback.attachLog')}
          value={log !== null}
          onChange={(isOn) => setLog(isOn ? readCallLog() : null)}
        />
        <Button icon="send" label={t('feedback.send')} onPress={send} />
        {log !== null && (
          <Group title={t('feedback.logTitle')}>
            <AppText selectable testID="feedback-log" variant="tiny" style={styles.log}>
              {log}
            </AppText>
          </Group>
        )}
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  message: { height: 150, textAlignVertical: 'top' },
  count: { alignSelf: 'flex-end', marginTop: spacing.xs },
  log: { paddingVertical: spacing.md },
});
