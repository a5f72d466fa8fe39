import { TextInput } from 'react-native';

/** Removes the differences between react-native-web and a phone that the app would expose. */
export function installBrowserShims(): void {
  // BottomSheetTextInput calls this on blur; react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);
}
