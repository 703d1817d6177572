import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say this, which `role="alert"` makes only a browser's do. It waits its turn, or
 * VoiceOver would drop it for the name of the control that was just pressed.
 */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
