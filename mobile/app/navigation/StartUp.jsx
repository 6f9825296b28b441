import { useResumeOffer } from '../hooks/useResumeOffer';
import { useSharedRoutes } from '../sharing/useSharedRoutes';

/** What may open a screen by itself: a ride that was under way, and a shared route. */
export function StartUp({ children }) {
  useResumeOffer();
  useSharedRoutes();
  return children;
}
