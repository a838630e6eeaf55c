import { View } from 'react-native';

import { Dashboard } from '../../components/dashboard/Dashboard';
import { PetStage } from '../../components/pet/PetStage';
import { ThemeProvider } from '../../context/ThemeContext';

// SCAFFOLD
export function HomeScreen() {
  return (
    <ThemeProvider scheme="dark">
      <View style={{ flex: 1, padding: 16, backgroundColor: '#05060A' }}>
        <PetStage isVisible onLongPress={() => {}} />
        <Dashboard isVisible />
      </View>
    </ThemeProvider>
  );
}
