import { View } from 'react-native';

// SCAFFOLD: fills its parent with the pet and its caption.
export function PetStage(_props: {
  isVisible: boolean;
  onLongPress: () => void;
}) {
  return <View testID="pet" style={{ flex: 1 }} />;
}
