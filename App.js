import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_900Black } from '@expo-google-fonts/montserrat/900Black';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/base/CrashBoundary.js';
import { OverlayProvider } from './src/components/base/OverlayProvider.js';
import { ServicesProvider } from './src/hooks/useServices.js';
import { Navigation } from './src/navigation.js';
import NoServerScreen from './src/screens/NoServerScreen.js';

export default function App({ services }) {
  const [fontsLoaded, fontError] = useFonts({ Montserrat_500Medium, Montserrat_700Bold, Montserrat_900Black });
  const canDraw = Boolean(fontsLoaded || fontError);
  if (!services) return canDraw && <NoServerScreen />;
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <NavigationBar style="light" />
      <ServicesProvider services={services}>
        {canDraw && (
          <CrashBoundary>
            <OverlayProvider>
              <Navigation />
            </OverlayProvider>
          </CrashBoundary>
        )}
      </ServicesProvider>
    </SafeAreaProvider>
  );
}
