import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONTS } from '../../constants/theme';
import { ServicesContext } from '../../hooks/useServices';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { ToastContext } from '../../hooks/useToast';
import type { Services } from '../../models/services';
import { ErrorBoundary } from './ErrorBoundary';
import { showToast } from './showToast';
import { StoreGate } from './StoreGate';

const FONT_FILES = {
  [FONTS.regular]: Barlow_400Regular,
  [FONTS.semiBold]: Barlow_600SemiBold,
  [FONTS.display]: BarlowSemiCondensed_700Bold,
};

export function App({ services }: { services: Services }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={colorScheme}>
        <ToastContext value={showToast}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <ErrorBoundary>
                  <StoreGate areFontsReady={areFontsLoaded || fontError !== null} />
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ToastContext>
      </ColorSchemeContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
