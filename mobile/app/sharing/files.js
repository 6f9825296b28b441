import { getDocumentAsync } from 'expo-document-picker';
import sanitize from 'sanitize-filename';
import { gpxOf } from '../../../core/sharing/gpx.js';
import { MAX_SHARED_BYTES } from '../../../core/limits.js';
import { shareLinkFor } from '../../../core/sharing/payload.js';
import { isGpx, ShareError } from '../../../core/sharing/shareCode.js';
import i18n from '../locales/i18n';
import { fileAt, linkBases } from './device';

// A leading dot hides a file. The rest would change its URI, or make Android's parser of it throw.
const fileStemOf = ({ name }) =>
  sanitize(
    name
      .replace(/^[.\s]+|[#%^`]/g, '')
      .replace(/[[{]/g, '(')
      .replace(/[\]}]/g, ')'),
  ).trim() || 'route';

/** The file holds the link, so a friend without the app can read it and follow that. */
export const routeFileOf = (route) => ({
  name: `${fileStemOf(route)}.twisty`,
  text: `${i18n.t('sharing.fileHeading')}\n\n${shareLinkFor(route, linkBases.web ?? linkBases.app)}\n`,
  mimeType: 'application/octet-stream',
});

export const gpxFileOf = (route) => ({
  name: `${fileStemOf(route)}.gpx`,
  text: gpxOf(route),
  mimeType: 'application/gpx+xml',
});

/** Android cannot stream another app's file, so there the name must tell. */
async function isGpxFile(file) {
  try {
    const reader = file.stream().getReader();
    const { value } = await reader.read().finally(() => reader.cancel());
    return isGpx(new TextDecoder().decode(value));
  } catch {
    return /\.gpx$/i.test(file.name);
  }
}

/** The text of a file given as `{ uri }`, or as the picker gives it. */
export async function readTextFile(source) {
  const file = fileAt(source);
  if (file.size > MAX_SHARED_BYTES)
    throw new ShareError((await isGpxFile(file)) ? 'gpx' : 'tooLarge');
  return new TextDecoder().decode(await file.arrayBuffer());
}

/** Any kind of file is offered, since chat apps change extensions. Resolves to undefined if none is. */
export const pickFile = async () => (await getDocumentAsync({ base64: false })).assets?.[0];
