import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { palette } from '../../constants/theme';
import { formatDateAndTime } from '../../utils/dates';
import { Chip } from '../Chip';

export function DateTimeField({ label, valueMs, minMs, maxMs, onChange }) {
  const picker = {
    value: new Date(valueMs),
    minimumDate: new Date(minMs),
    maximumDate: new Date(maxMs),
    onValueChange: (event, date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        display="compact"
        themeVariant="light"
        accentColor={palette.orangeText}
        // Only React Native's own views read aria-label, and this one is the library's.
        accessibilityLabel={label}
      />
    );
  }

  // Android has one dialog for the date and another for the time.
  const askTime = (event, day) =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: picker.onValueChange });
  const chosen = formatDateAndTime(valueMs);
  return (
    <Chip
      icon="calendar-outline"
      label={chosen}
      aria-label={`${label}: ${chosen}`}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, mode: 'date', onValueChange: askTime })
      }
    />
  );
}
