import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { palette, sizes, spacing } from '../constants/theme';
import { draftRecord } from '../context/DraftContext';

/** Stands in for the app after a fault. A draft that causes one would cause it at every start. */
export function CrashScreen({ resetErrorBoundary: restart }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => void SplashScreen.hide(), []);

  const restartEmpty = () =>
    draftRecord.setAside().then(
      () => restart(),
      () => setHasFailed(true),
    );

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title" centred>
        {t('crash.title')}
      </AppText>
      <AppText color="muted" centred>
        {t('crash.message')}
      </AppText>
      <Button label={t('common.retry')} onPress={() => restart()} />
      <Button kind="plain" label={t('crash.restartEmpty')} onPress={restartEmpty} />
      {hasFailed && <Notice tone="error" text={t('storage.writeFailed')} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.white },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: sizes.panel,
    gap: spacing.md,
    padding: spacing.xl,
  },
});
