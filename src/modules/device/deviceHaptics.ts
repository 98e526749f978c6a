import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '../../models/services';

/** Feedback is optional: a phone without it must not fail the action that asked for it. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

/** Android uses the view feedback constants that every API level has; they need no permission. */
export const deviceHaptics: HapticsService = {
  playTick: () =>
    ignoreFailure(
      Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
        : Haptics.selectionAsync(),
    ),
  playImpact: () =>
    ignoreFailure(
      Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
        : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    ),
};
