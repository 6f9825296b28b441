import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { isUnderWay } from '../../../core/guidance/session.js';
import { feedFromReceiver, feedFromSimulator } from '../ride/feeds';
import { findLocationProblem, openLocationSettings } from '../ride/locationAccess';
import { createRide } from '../ride/ride';
import { createVoice } from '../ride/voice';
import { speechFor } from '../ride/wording';
import { closeRide, closeUnfinishedRide, keepRide } from '../storage/rides';
import { newId } from '../utils/newId';
import { useConnection } from '../hooks/useConnection';
import { useMessages } from './MessagesContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

const GuidanceContext = createContext(null);

/**
 * `active` is `{ ride, feed, isPreview }`, or null. It stays the same from fix to fix: the ride
 * screen subscribes to `ride` itself. `start` and `resume` resolve to whether guidance began.
 */
export function GuidanceProvider({ children }) {
  const { t } = useTranslation();
  const { toast, confirm } = useMessages();
  const { route: routeService } = useServices();
  const { isOnline } = useConnection();
  const { settings } = useSettings();
  const [voice] = useState(createVoice);
  const [active, setActive] = useState(null);

  const latest = useRef();
  useEffect(() => {
    latest.current = { settings, isOnline };
  });

  // Fetched ahead, since a ride in the web app may start offline.
  useEffect(() => void MaterialIcons.loadFont().catch(() => {}), []);
  useEffect(() => active?.feed.stop, [active]);
  useEffect(() => active?.ride.send({ type: 'connection', online: isOnline }), [active, isOnline]);
  useEffect(() => void (settings.voice || voice.hush()), [settings.voice, voice]);

  const actions = useMemo(() => {
    const sayNotSaved = () => toast(t('ride.notSaved'), { tone: 'error' });

    function speak(effects) {
      const { voice: isOn, units } = latest.current.settings;
      const text = isOn && speechFor(effects, units);
      if (text) voice.say(text);
    }

    const open = (opening, onStep) =>
      createRide({ ...opening, online: latest.current.isOnline }, { route: routeService, onStep });

    async function explain(problem) {
      const isWanted = await confirm({
        icon: 'location',
        title: t(`ride.location.${problem}.title`),
        message: t(`ride.location.${problem}.message`),
        confirmLabel: t('ride.openSettings'),
      });
      if (isWanted) await openLocationSettings({ confirm }, problem);
    }

    async function guide(opening, id) {
      const keep = keepRide(id);
      let feed = null;
      let hasWarned = false;
      const warnOnce = () => {
        if (!hasWarned) sayNotSaved();
        hasWarned = true;
      };
      const ride = open(opening, (session, effects) => {
        if (session.state === 'ended') voice.hush();
        speak(effects);
        if (isUnderWay(session)) return void keep(session).catch(warnOnce);
        feed?.stop();
        closeRide(session, id).catch(sayNotSaved);
      });
      try {
        const problem = await findLocationProblem();
        if (problem) {
          await explain(problem);
          return false;
        }
        // A ride that could not resume is still stored, and this one will take its place.
        if (opening.type === 'start') await closeUnfinishedRide().catch(sayNotSaved);
        feed = await feedFromReceiver(ride);
      } catch {
        toast(t('ride.noLocation'), { tone: 'error' });
        return false;
      }
      setActive({ ride, feed, isPreview: false });
      return true;
    }

    function preview(route) {
      const ride = open({ type: 'start', route }, (session, effects) => {
        if (session.state === 'ended') voice.hush();
        // Speech could not keep up with a faster pace.
        if (feed.pace() === 1) speak(effects);
        if (!isUnderWay(session)) feed.stop();
      });
      const feed = feedFromSimulator(ride);
      setActive({ ride, feed, isPreview: true });
    }

    return {
      start: (route) => guide({ type: 'start', route }, newId()),
      resume: ({ id, ...stored }) => guide({ type: 'resume', ...stored }, id),
      preview,
    };
  }, [routeService, voice, toast, confirm, t]);

  const leave = useCallback((left) => setActive((now) => (now === left ? null : now)), []);
  const value = useMemo(() => ({ active, leave, ...actions }), [active, leave, actions]);
  return <GuidanceContext value={value}>{children}</GuidanceContext>;
}

export const useGuidance = () => useContext(GuidanceContext);
