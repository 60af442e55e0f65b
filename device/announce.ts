// Speaks a change to VoiceOver, which has no live regions. Android and browsers use `aria-live`.
import { AccessibilityInfo, Platform } from 'react-native';

export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
