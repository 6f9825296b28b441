import { ConnectionProvider } from './ConnectionContext';
import { CoverageProvider } from './CoverageContext';
import { DraftProvider } from './DraftContext';
import { MessagesProvider } from './MessagesContext';
import { PositionProvider } from './PositionContext';
import { RideProvider } from './RideContext';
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
  RideProvider,
];

export function Providers({ services, children }) {
  const wrap = (inner, Provider) => <Provider>{inner}</Provider>;
  return (
    <ServicesContext value={services}>{PROVIDERS.reduceRight(wrap, children)}</ServicesContext>
  );
}
