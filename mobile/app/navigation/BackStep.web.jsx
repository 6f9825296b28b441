// The page keeps one history entry for each open step, so that Back closes a dialog, a sheet or a
// screen as it does on Android. React Navigation's own linking knows only of screens, and its
// Forward would reopen a ride that has ended.
import { useEffect, useEffectEvent } from 'react';

const steps = [];
let isRewinding = false;

const entryCount = () => history.state?.steps ?? 0;

function matchHistory() {
  if (isRewinding) return;
  while (entryCount() < steps.length) history.pushState({ steps: entryCount() + 1 }, '');
  if (entryCount() === steps.length) return;
  isRewinding = true;
  history.go(steps.length - entryCount());
}

// One step often closes as another opens, and then the history needs no change.
const matchSoon = () => setTimeout(matchHistory, 50);

addEventListener('popstate', () => {
  // A shared link that is opened in this tab also comes here, as an entry with no state.
  const isBack = !isRewinding && !location.hash && entryCount() < steps.length;
  isRewinding = false;
  if (isBack) steps.at(-1)();
  matchSoon();
});

// A reload keeps the entries, but opens the app with no steps.
matchSoon();

export function BackStep({ onBack }) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const step = () => goBack();
    steps.push(step);
    matchSoon();
    return () => {
      steps.splice(steps.indexOf(step), 1);
      matchSoon();
    };
  }, []);
  return null;
}
