import { Appearance, TextInput } from 'react-native';

import { applyFontScale } from './fontScale';

/** Removes the differences between react-native-web and a phone that the app would expose. */
export function installBrowserShims(): void {
  // BottomSheetTextInput calls this on blur; react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // react-native-web has no system UI to restyle, and lacks this function.
  Object.assign(Appearance, { setColorScheme: () => undefined });

  const fontScale =
    globalThis.sirebookSettings?.fontScale ??
    Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
  if (fontScale !== 1) applyFontScale(fontScale);

  // A browser scrolls an `overflow: hidden` container to a field focused in a sliding sheet.
  const style = document.createElement('style');
  style.textContent = `
    input:focus, textarea:focus { outline: none; }
    [data-testid=overlay], [data-testid=overlay] > div { overflow: clip !important; }
  `;
  document.head.append(style);
}
