import { AndroidHaptics, impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Android's own feedback needs no permission to vibrate. */
export const nudge = () =>
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Long_Press) : impactAsync()).catch(
    () => {},
  );
