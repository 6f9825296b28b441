import { useTranslation } from 'react-i18next';
import { statusOf } from '../../../core/route.js';
import { shareLinkFor } from '../../../core/share.js';
import { Group } from '../components/Group';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { useSavedRoute } from '../components/routes/useSavedRoute';
import { Row } from '../components/Row';
import { ScrollBody } from '../components/ScrollBody';
import { useMessages } from '../context/MessagesContext';
import { linkBases, sendFile, sendLink } from '../sharing/device';
import { gpxFileOf, routeFileOf } from '../sharing/files';

export function ShareScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { route } = useSavedRoute(params.id);

  const sendLinkTo = async (base) =>
    (await sendLink(shareLinkFor(route, base))) && toast(t('sharing.copied'), { tone: 'success' });

  const way = (name, icon, send, disabled) => (
    <Row
      icon={icon}
      label={t(`sharing.${name}.label`)}
      detail={t(`sharing.${name}.${disabled ? 'disabled' : 'detail'}`)}
      disabled={disabled}
      onPress={() =>
        Promise.resolve()
          .then(send)
          .catch(() => toast(t('sharing.failed'), { tone: 'error' }))
      }
    />
  );

  return (
    <Page back title={t('sharing.title')}>
      {route && (
        <ScrollBody>
          <Notice
            tone="warning"
            icon="location"
            text={t(`sharing.includes.${route.plan.tripType}`, { start: route.plan.start.label })}
          />
          <Group title={route.name}>
            {linkBases.app &&
              way('appLink', 'phone-portrait-outline', () => sendLinkTo(linkBases.app))}
            {linkBases.web &&
              way(linkBases.app ? 'webLink' : 'copyLink', 'link', () => sendLinkTo(linkBases.web))}
            {way('file', 'document-outline', () => sendFile(routeFileOf(route)))}
            {way(
              'gpx',
              'navigate-outline',
              () => sendFile(gpxFileOf(route)),
              statusOf(route) !== 'built',
            )}
          </Group>
        </ScrollBody>
      )}
    </Page>
  );
}
