// How links and files leave and reach a browser.
import { setStringAsync } from 'expo-clipboard';
import { holdsShareCode } from '../../../core/sharing/shareCode.js';

const DOWNLOAD_GRACE_MS = 60_000;

export const linkBases = { web: `${location.origin}/` };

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
  // Mail may have escaped the #, which puts the code into the path.
  function takeAddress() {
    const text = location.href;
    if (!holdsShareCode(text)) return;
    // Left in the address, the route would be imported again at every reload.
    history.replaceState(history.state, '', '/');
    onArrival({ text });
  }
  takeAddress();
  addEventListener('hashchange', takeAddress);
  return () => removeEventListener('hashchange', takeAddress);
}
