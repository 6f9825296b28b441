import { ConnectionProvider } from './ConnectionContext';
import { CoverageProvider } from './CoverageContext';
import { DraftProvider } from './DraftContext';
import { FeedbackProvider } from './FeedbackContext';
import { ImportsProvider } from './ImportsContext';
import { MessagesProvider } from './MessagesContext';
import { PositionProvider } from './PositionContext';
import { GuidanceProvider } from './GuidanceContext';
import { RoutesProvider } from './RoutesContext';
import { ServicesContext } from './ServicesContext';
import { SettingsProvider } from './SettingsContext';

// Outermost first: each may use those above it.
const PROVIDERS = [
  MessagesProvider,
  ConnectionProvider,
  CoverageProvider,
  PositionProvider,
  SettingsProvider,
  DraftProvider,
  RoutesProvider,
  ImportsProvider,
  FeedbackProvider,
  GuidanceProvider,
];

export function Providers({ services, children }) {
  const wrap = (inner, Provider) => <Provider>{inner}</Provider>;
  return (
    <ServicesContext value={services}>{PROVIDERS.reduceRight(wrap, children)}</ServicesContext>
  );
}
