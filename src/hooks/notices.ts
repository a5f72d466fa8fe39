import { AccessibilityInfo } from 'react-native';
import { hideMessage, type MessageOptions, showMessage } from 'react-native-flash-message';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface Notice extends MessageOptions {
  action?: NoticeAction;
}

function presentNotice(notice: Notice): void {
  showMessage(notice);
  AccessibilityInfo.announceForAccessibility(notice.message);
}

export function hideNotice(): void {
  hideMessage();
}

export function showNotice(message: string, action?: NoticeAction): void {
  presentNotice({ message, action, duration: action ? LONG_DURATION_MS : SHORT_DURATION_MS });
}

export function showErrorNotice(message: string, action?: NoticeAction): void {
  presentNotice({ message, action, type: 'danger', duration: LONG_DURATION_MS });
}
