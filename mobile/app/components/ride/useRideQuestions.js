import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTarget } from '../../../../core/guidance/skip.js';
import { useMessages } from '../../context/MessagesContext';

/** `end()` and `skip(choices)` ask first. A question is taken back when the ride is over. */
export function useRideQuestions(ride, isOver) {
  const { t } = useTranslation();
  const { confirm, choose } = useMessages();
  const [asking] = useState(() => new AbortController());
  const { signal } = asking;
  useEffect(() => {
    if (isOver) asking.abort();
  }, [isOver, asking]);

  async function end() {
    const isSure = await confirm({
      signal,
      icon: 'flag',
      title: t('ride.endTitle'),
      confirmLabel: t('ride.endRide'),
      cancelLabel: t('ride.keepRiding'),
    });
    if (isSure) ride.send({ type: 'end' });
  }

  async function skip([first, ...others]) {
    const labelOf = (other) => t(isTarget(other) ? 'ride.skipOther' : 'ride.skipAhead', other);
    const choice = await choose({
      signal,
      icon: 'play-skip-forward',
      title: first.name ? t('ride.skipTitle', first) : t('ride.skipUnnamedTitle'),
      message: t(isTarget(first) ? 'ride.skipMessage' : 'ride.skipAheadMessage'),
      choices: [
        { label: t('ride.skipConfirm'), value: first },
        ...others.map((value) => ({ label: labelOf(value), value })),
      ],
      cancelLabel: t('ride.keepRoad'),
    });
    if (choice) ride.send({ type: 'skip', ...choice });
  }

  return { end, skip };
}
