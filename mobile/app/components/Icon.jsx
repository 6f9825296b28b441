import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../constants/theme';

/** A picture only: the control around it carries the label. */
export function Icon({ size = 20, color = palette.orange, ...props }) {
  return <Ionicons aria-hidden size={size} color={color} {...props} />;
}
