import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildBlocker } from '../../../../core/building.js';
import { Chip } from '../Chip';
import { WeatherSheet } from '../weather/WeatherSheet';

export function WeatherAction({ route, style }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Kept here, so that the rider can change the route and look again at the same time.
  const [timing, setTiming] = useState({ departureMs: 0, onArrival: false });
  const isBlocked = Boolean(buildBlocker(route.plan));

  function open() {
    setTiming({ ...timing, departureMs: Math.max(timing.departureMs || 0, Date.now()) });
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        icon="partly-sunny-outline"
        label={t('weather.title')}
        disabled={isBlocked}
        onPress={open}
        style={style}
      />
      {isOpen && !isBlocked && (
        <WeatherSheet
          route={route}
          timing={timing}
          onTiming={setTiming}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
