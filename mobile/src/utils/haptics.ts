import * as Haptics from 'expo-haptics';

// A phone without a motor refuses; nothing depends on the buzz.
const ignore = (): void => undefined;

export const haptics = {
    tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
    success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
    failure: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore)
};
