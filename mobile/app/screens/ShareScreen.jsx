import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MAX_ROUTE_NAME_LENGTH } from '../../../core/limits.js';
import { finishOf, roadsOf, statusOf } from '../../../core/route.js';
import { shareLinkFor } from '../../../core/sharing/payload.js';
import { privateEndsOf, publicRouteOf } from '../../../core/sharing/publicRoute.js';
import { clipText } from '../../../core/text.js';
import { Group } from '../components/Group';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { useSavedRoute } from '../components/routes/useSavedRoute';
import { Row } from '../components/Row';
import { ScrollBody } from '../components/ScrollBody';
import { Toggle } from '../components/Toggle';
import { palette } from '../constants/theme';
import { useDraft } from '../context/DraftContext';
import { useMessages } from '../context/MessagesContext';
import { useServices } from '../context/ServicesContext';
import { linkBases, sendFile, sendLink } from '../sharing/device';
import { gpxFileOf, routeFileOf } from '../sharing/files';

/** The town near each private end, once the server has answered or failed to. */
function useTownsNear(plan) {
  const { nearestTown } = useServices();
  const spots = privateEndsOf(plan).map((end) => [end, plan[end]]);
  const { data, isPending } = useQuery({
    queryKey: ['nearestTowns', spots],
    queryFn: async ({ signal }) => {
      const townAt = async ([end, spot]) => [end, await nearestTown(spot, { signal })];
      return Object.fromEntries(await Promise.all(spots.map(townAt)));
    },
  });
  return { towns: data ?? {}, isPending };
}

function ShareWays({ route: own }) {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const [isExact, setIsExact] = useState(false);
  const { towns, isPending } = useTownsNear(own.plan);
  const isFromDevice = privateEndsOf(own.plan).length > 0;
  if (isPending) return <ActivityIndicator color={palette.orange} />;

  const name = own.name || clipText(roadsOf(own.plan)[0].name, MAX_ROUTE_NAME_LENGTH);
  const route = { ...(isExact ? own : publicRouteOf(own, towns)), name };
  const { plan } = route;
  const ends = t(`sharing.ends.${plan.tripType}`, {
    start: plan.start.label,
    finish: finishOf(plan)?.label,
  });

  const sendLinkTo = async (base) =>
    (await sendLink(shareLinkFor(route, base))) && toast(t('sharing.copied'), { tone: 'success' });

  const way = (kind, icon, send, disabled) => (
    <Row
      icon={icon}
      label={t(`sharing.${kind}.label`)}
      detail={t(`sharing.${kind}.${disabled ? 'disabled' : 'detail'}`)}
      disabled={disabled}
      onPress={() =>
        Promise.resolve()
          .then(send)
          .catch(() => toast(t('sharing.failed'), { tone: 'error' }))
      }
    />
  );

  return (
    <>
      <Notice
        tone={isExact ? 'warning' : 'info'}
        icon="location"
        text={isFromDevice ? t(isExact ? 'sharing.exposed' : 'sharing.hidden', { ends }) : ends}
      />
      {isFromDevice && <Toggle label={t('sharing.exact')} value={isExact} onChange={setIsExact} />}
      <Group title={name}>
        {linkBases.app && way('appLink', 'phone-portrait-outline', () => sendLinkTo(linkBases.app))}
        {linkBases.web &&
          way(linkBases.app ? 'webLink' : 'copyLink', 'link', () => sendLinkTo(linkBases.web))}
        {way('file', 'document-outline', () => sendFile(routeFileOf(route)))}
        {way(
          'gpx',
          'navigate-outline',
          () => sendFile(gpxFileOf(route)),
          statusOf(own) !== 'built',
        )}
      </Group>
    </>
  );
}

/** Shares the saved route that `params.id` names, or else the one in the Route Builder. */
export function ShareScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { draft } = useDraft();
  const saved = useSavedRoute(params?.id).route;
  const route = params?.id ? saved : draft;
  return (
    <Page back title={t('sharing.title')}>
      <ScrollBody>{route && <ShareWays route={route} />}</ScrollBody>
    </Page>
  );
}
