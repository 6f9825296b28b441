/**
 * While it is mounted, a browser's Back button calls `onBack`. A phone needs none of this: its
 * navigators and modals hear the system's Back themselves.
 */
export const BackStep = () => null;
