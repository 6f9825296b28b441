import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../components/AppText';
import { Group } from '../components/Group';
import { Page } from '../components/Page';
import { Row } from '../components/Row';
import { ScrollBody } from '../components/ScrollBody';
import { APP_VERSION } from '../constants/version';

const CREDITS = [
  { name: 'roads', icon: 'map-outline', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'cities', icon: 'business-outline', url: 'https://www.geonames.org/' },
  { name: 'weather', icon: 'partly-sunny-outline', url: 'https://open-meteo.com/' },
  { name: 'routing', icon: 'git-branch-outline', url: 'https://github.com/valhalla/valhalla' },
];

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page back title={t('about.title')}>
      <ScrollBody>
        <Group>
          <Row
            icon="trail-sign-outline"
            label={t('about.name')}
            detail={t('about.version', { version: APP_VERSION })}
          />
        </Group>
        <AppText color="muted">{t('about.privacy')}</AppText>
        <Group title={t('about.credits')}>
          {CREDITS.map(({ name, icon, url }) => (
            <Row
              key={name}
              icon={icon}
              label={t(`about.${name}.label`)}
              detail={t(`about.${name}.credit`)}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </Group>
      </ScrollBody>
    </Page>
  );
}
