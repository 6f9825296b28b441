// The built web app talks to the server that served it. Only Expo's dev server is elsewhere.
export const serverUrl =
  (process.env.NODE_ENV === 'development' && process.env.EXPO_PUBLIC_API_URL) || location.origin;
