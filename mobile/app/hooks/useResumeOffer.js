import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../context/MessagesContext';
import { useGuidance } from '../context/GuidanceContext';
import { closeUnfinishedRide, forgetRide, readUnfinishedRide } from '../storage/rides';

/** At start-up, offers to go on with a ride that the app was killed in. */
export function useResumeOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useMessages();
  const { resume } = useGuidance();

  const offer = useEffectEvent(async () => {
    const stored = await readUnfinishedRide().catch(async () => {
      toast(t('storage.unreadable'), { tone: 'error' });
      await forgetRide();
    });
    if (!stored) return;
    const { route } = stored;
    const isWanted = await confirm({
      icon: 'navigate',
      needsAnswer: true,
      title: t('ride.resume.title'),
      message: t(route.name ? 'ride.resume.named' : 'ride.resume.unnamed', { name: route.name }),
      confirmLabel: t('ride.resume.confirm'),
      cancelLabel: t('ride.endRide'),
    });
    // A ride that cannot go on now, with location off, is offered again at the next start.
    if (isWanted) return (await resume(stored)) && navigation.navigate('Ride');
    await closeUnfinishedRide();
  });

  const sayNotSaved = useEffectEvent(() => toast(t('ride.notSaved'), { tone: 'error' }));
  useEffect(() => void offer().catch(() => sayNotSaved()), []);
}
