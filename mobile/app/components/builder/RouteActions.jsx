import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildBlocker } from '../../../../core/building.js';
import { buildFits, statusOf } from '../../../../core/route.js';
import { useMessages } from '../../context/MessagesContext';
import { Chip } from '../Chip';
import { WeatherSheet } from '../weather/WeatherSheet';
import { useProblemText } from './useProblemText';
import { useSave } from './useSave';

/** Weather, Save and, once built, Share. Each says what the route lacks, rather than being off. */
export function RouteActions({ route, onRebuild, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useMessages();
  const problemText = useProblemText();
  const { isSaved, save } = useSave(route);
  const [showsWeather, setShowsWeather] = useState(false);
  const code = buildBlocker(route.plan);

  const action = (label, icon, onPress) => (
    <Chip
      icon={icon}
      label={t(label)}
      onPress={code ? () => toast(problemText(route.plan, { code })) : onPress}
      style={style}
    />
  );

  // Other roads may be closed on the day that was chosen there.
  function closeWeather() {
    setShowsWeather(false);
    if (buildFits(route) && statusOf(route) === 'stale') onRebuild();
  }

  return (
    <>
      {action('weather.title', 'partly-sunny-outline', () => setShowsWeather(true))}
      {isSaved
        ? action('save.saved', 'bookmark', save)
        : action('save.action', 'bookmark-outline', save)}
      {buildFits(route) &&
        action('sharing.action', 'share-social-outline', () => navigation.navigate('Share'))}
      {showsWeather && !code && <WeatherSheet route={route} onClose={closeWeather} />}
    </>
  );
}
