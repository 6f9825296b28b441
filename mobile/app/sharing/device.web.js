// How links and files leave and reach a browser.
import { setStringAsync } from 'expo-clipboard';

const DOWNLOAD_GRACE_MS = 60_000;

export const linkBases = { web: location.origin + location.pathname };

export async function sendLink(link) {
  if (!(await setStringAsync(link))) throw new Error('The browser refused the clipboard');
  return true;
}

export async function sendFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export const fileAt = ({ file }) => file;

export function watchArrivals(onArrival) {
  function takeFragment() {
    const { hash, pathname, search } = location;
    if (!/route/i.test(hash)) return;
    // Left in the address, the route would be imported again at every reload.
    history.replaceState(history.state, '', pathname + search);
    // A browser escapes the spaces that a chat app put into the link.
    onArrival({ text: new URLSearchParams(`text=${hash}`).get('text') });
  }
  takeFragment();
  addEventListener('hashchange', takeFragment);
  return () => removeEventListener('hashchange', takeFragment);
}
