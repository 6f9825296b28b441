import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { palette } from '../../constants/theme';
import { useCoverage } from '../../hooks/useCoverage';
import { useMessages } from '../../context/MessagesContext';
import { useSettings } from '../../context/SettingsContext';
import { RoundButton } from '../RoundButton';

export function LayerButton() {
  const { t } = useTranslation();
  const { toast } = useMessages();
  const { satelliteTileUrl } = useCoverage();
  const { settings, changeSettings } = useSettings();
  const isSatellite = settings.mapStyle === 'satellite';

  function toggle() {
    changeSettings({ mapStyle: isSatellite ? 'standard' : 'satellite' });
    if (!isSatellite && Platform.OS === 'web' && !satelliteTileUrl) toast(t('map.noImagery'));
  }

  return (
    <RoundButton
      role="switch"
      aria-checked={isSatellite}
      icon={isSatellite ? 'layers' : 'layers-outline'}
      label={t('map.satellite')}
      onPress={toggle}
      style={isSatellite && { backgroundColor: palette.tint }}
    />
  );
}
