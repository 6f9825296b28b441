import { FittedSheet } from '../FittedSheet';
import { SegmentDetails } from './SegmentDetails';

/** One road. `onStretch` hears the coordinates of the stretch touched in its strip, or null. */
export function SegmentSheet({ segment, onStretch, ...sheet }) {
  return (
    <FittedSheet {...sheet}>
      <SegmentDetails segment={segment} onStretch={onStretch} onClose={sheet.onClose} />
    </FittedSheet>
  );
}
