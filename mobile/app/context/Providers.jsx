import { DraftProvider } from './DraftContext';
import { FeedbackProvider } from './FeedbackContext';
import { ImportsProvider } from './ImportsContext';
import { MessagesProvider } from './MessagesContext';
import { PositionProvider } from './PositionContext';
import { GuidanceProvider } from './GuidanceContext';
import { RoutesProvider } from './RoutesContext';
import { ServicesProvider } from './ServicesContext';
import { SettingsProvider } from './SettingsContext';

// Outermost first: each may use those above it.
const PROVIDERS = [
  MessagesProvider,
  PositionProvider,
  SettingsProvider,
  DraftProvider,
  RoutesProvider,
  ImportsProvider,
  FeedbackProvider,
  GuidanceProvider,
];

export function Providers({ children, ...backend }) {
  const wrap = (inner, Provider) => <Provider>{inner}</Provider>;
  return <ServicesProvider {...backend}>{PROVIDERS.reduceRight(wrap, children)}</ServicesProvider>;
}
