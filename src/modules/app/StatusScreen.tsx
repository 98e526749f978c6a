import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { HouseDrawing } from '../../components/drawings/HouseDrawing';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';

interface StatusScreenProps {
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Takes the whole window when the app cannot show its tabs. */
export function StatusScreen({ title, message, action }: StatusScreenProps) {
  const { hideSplashScreen } = useServices();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  useAnnouncement(title);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState illustration={<HouseDrawing width={220} />} title={title} message={message}>
          {action && <Button {...action} />}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Hidden behind the splash screen at launch; seen on Retry and while all data is being deleted. */
export function LoadingScreen() {
  const colors = useTheme();
  return (
    <Screen>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        accessible
        accessibilityLabel="Loading"
        style={styles.spinner}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
