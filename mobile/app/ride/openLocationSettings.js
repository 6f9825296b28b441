import { Linking } from 'react-native';

export const openLocationSettings = () => Linking.openSettings();
