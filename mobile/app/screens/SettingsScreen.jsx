import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../components/Choice';
import { Group } from '../components/Group';
import { useMapStyle } from '../components/map/useMapStyle';
import { Page } from '../components/Page';
import { IconBox, Row } from '../components/Row';
import { ScrollBody } from '../components/ScrollBody';
import { Toggle } from '../components/Toggle';
import { spacing } from '../constants/theme';
import { useFeedback } from '../context/FeedbackContext';
import { useSettings } from '../context/SettingsContext';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const [, setMapStyle] = useMapStyle();
  const { queuedCount } = useFeedback();

  const choice = (name, icon, values, onChange) => (
    <View style={styles.choiceRow}>
      <View style={styles.choiceLabel}>
        <Row icon={icon} label={t(`settings.${name}.label`)} />
      </View>
      <Choice
        label={t(`settings.${name}.label`)}
        options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
        value={settings[name]}
        onChange={onChange}
        style={styles.choice}
      />
    </View>
  );

  const toggle = (name, icon, label) => (
    <Toggle
      leading={<IconBox icon={icon} />}
      label={t(label)}
      value={settings[name]}
      onChange={(value) => changeSettings({ [name]: value })}
      style={styles.toggle}
    />
  );

  return (
    <Page title={t('tabs.settings')}>
      <ScrollBody>
        <Group title={t('settings.display')}>
          {choice('units', 'speedometer-outline', ['km', 'mi'], (units) =>
            changeSettings({ units }),
          )}
          {choice('mapStyle', 'layers-outline', ['standard', 'satellite'], setMapStyle)}
        </Group>
        <Group title={t('settings.riding')}>
          {toggle('avoidHighways', 'git-merge-outline', 'builder.avoidHighways')}
          {toggle('avoidTolls', 'cash-outline', 'builder.avoidTolls')}
          {toggle('voice', 'volume-high-outline', 'settings.voice')}
        </Group>
        <Group title={t('settings.more')}>
          <Row
            icon="chatbubble-outline"
            label={t('feedback.title')}
            detail={queuedCount > 0 && t('feedback.waiting', { count: queuedCount })}
            onPress={() => navigation.navigate('Feedback')}
          />
          <Row
            icon="information-circle-outline"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Group>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  choiceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  choiceLabel: { flexGrow: 1, minWidth: 120 },
  choice: { maxWidth: '100%', marginVertical: spacing.sm },
  toggle: { paddingVertical: spacing.md },
});
