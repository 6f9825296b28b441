import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useMessages } from '../../context/MessagesContext';
import { useSettings } from '../../context/SettingsContext';
import { useCoverage } from '../../hooks/useCoverage';

/** The map's style, and a way to set it that says when the web app has no imagery to show. */
export function useMapStyle() {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { satelliteTileUrl } = useCoverage();
  const { settings, changeSettings } = useSettings();

  function setMapStyle(mapStyle) {
    changeSettings({ mapStyle });
    const lacksImagery = Platform.OS === 'web' && !satelliteTileUrl;
    if (mapStyle === 'satellite' && lacksImagery) toast(t('map.noImagery'));
  }

  return [settings.mapStyle, setMapStyle];
}
