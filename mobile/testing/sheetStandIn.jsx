// The library's own mock leaves out the handle, which holds a sheet's header here.
import { View } from 'react-native';

export { ScrollView as BottomSheetScrollView } from 'react-native';

export default function BottomSheet({ handleComponent: Handle, children }) {
  return (
    <View>
      {Handle && <Handle />}
      {children}
    </View>
  );
}
