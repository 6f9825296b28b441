// The log that a rider may attach to feedback. It takes no query, body or error message, which is
// how it stays free of positions and search text.
import { Platform } from 'react-native';

const MAX_LINES = 100;
const lines = [];

export function logCall({ method = '', url = '' } = {}, outcome) {
  const path = url.split('?')[0];
  lines.push(`${new Date().toISOString()} ${method.toUpperCase()} ${path} ${outcome}`);
  if (lines.length > MAX_LINES) lines.shift();
}

export const readCallLog = () =>
  [Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`, ...lines].join('\n');
