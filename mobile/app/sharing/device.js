// How links and files leave and reach a phone.
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { serverUrl } from '../api/serverUrl';

const APP_LINK = 'twisty://open';

export const linkBases = { app: APP_LINK, web: serverUrl?.replace(/\/*$/, '/') };

/** Resolves to true if the link went to the clipboard, which the rider must then be told. */
export async function sendLink(link) {
  await Share.share({ message: link });
  return false;
}

export async function sendFile({ name, text, mimeType }) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export const fileAt = ({ uri }) => new File(uri);

/** Reports `{ text }` for each link and `{ uri }` for each file that opens the app. Returns a stop function. */
export function watchArrivals(onArrival) {
  function sort(url) {
    if (/^(file|content):/.test(url)) onArrival({ uri: url });
    else if (url?.startsWith(APP_LINK)) onArrival({ text: url });
  }
  Linking.getInitialURL().then(sort);
  const subscription = Linking.addEventListener('url', ({ url }) => sort(url));
  return () => subscription.remove();
}
