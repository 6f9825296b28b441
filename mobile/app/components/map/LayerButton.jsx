import { useTranslation } from 'react-i18next';
import { palette } from '../../constants/theme';
import { RoundButton } from '../RoundButton';
import { useMapStyle } from './useMapStyle';

export function LayerButton() {
  const { t } = useTranslation();
  const [mapStyle, setMapStyle] = useMapStyle();
  const isSatellite = mapStyle === 'satellite';

  return (
    <RoundButton
      role="switch"
      aria-checked={isSatellite}
      icon={isSatellite ? 'layers' : 'layers-outline'}
      label={t('map.satellite')}
      onPress={() => setMapStyle(isSatellite ? 'standard' : 'satellite')}
      style={isSatellite && { backgroundColor: palette.tint }}
    />
  );
}
