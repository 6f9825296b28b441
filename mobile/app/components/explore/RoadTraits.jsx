import { AppText } from '../AppText';

/** What kind of road it is, then in orange what may put a rider off. */
export function RoadTraits({ traits, cautions, variant = 'caption' }) {
  if (!traits && !cautions) return null;
  return (
    <AppText variant={variant} color="muted">
      {traits}
      {traits && cautions ? ' · ' : ''}
      <AppText variant="label" color="orangeText">
        {cautions}
      </AppText>
    </AppText>
  );
}
