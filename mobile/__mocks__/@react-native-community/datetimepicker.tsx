import { View } from 'react-native';

/** A test picks a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', ...)`. */
export default function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
