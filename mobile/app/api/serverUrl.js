export const serverUrl = process.env.EXPO_PUBLIC_API_URL;
