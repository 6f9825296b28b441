import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// A browser offers randomUUID only over HTTPS, and the web app may be served on a home network.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
