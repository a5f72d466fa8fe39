/**
 * Lists unnamed, small and nested controls, text outside the viewport or outside a `Text`
 * component, and untranslated keys.
 * Runs in the page, so it must not refer to anything outside its body.
 */
export function findScreenFaults(keyPrefixes: string[]): string[] {
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';
  const MIN_TOUCH_SIZE = 48;
  const ICON_GLYPHS = /\p{Private_Use}/gu;
  const untranslatedPattern = new RegExp(`(^|\\s)(${keyPrefixes.join('|')})[.:][a-z]\\w+|\\{\\{`);

  function isExposed(element: Element): boolean {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]');
  }

  function getName(element: Element): string {
    const name = element.ariaLabel || element.getAttribute('placeholder') || element.textContent;
    return (name ?? '').replace(ICON_GLYPHS, '').trim();
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function isOverflowing(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
    return isOutside && !isInHorizontalScroller(element);
  }

  function isTooSmall(control: Element): boolean {
    // On a phone the system's map draws the pins.
    if (control.closest('[data-testid=pin-map]')) return false;
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE;
  }

  /** React Native throws on such text, while react-native-web displays it. */
  function hasRawText(view: Element): boolean {
    const hasTextNode = [...view.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    return hasTextNode && !view.closest('[dir=auto]');
  }

  const controls = [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isExposed);
  // react-native-web sets `dir` on every outermost Text.
  const texts = [...document.querySelectorAll('#root [dir=auto]')].filter(isExposed);

  return [
    ...controls
      .filter((control) => !getName(control))
      .map((control) => `No accessible name: ${control.outerHTML.slice(0, 200)}`),
    ...controls.filter(isTooSmall).map((control) => `Small touch target: ${getName(control)}`),
    // VoiceOver treats a control as one element, so it cannot reach a control inside it.
    ...controls
      .filter((control) => control.parentElement?.closest(CONTROL_SELECTOR))
      .map((control) => `Nested control: ${getName(control)}`),
    ...[...document.querySelectorAll('#root div')]
      .filter(hasRawText)
      .map((view) => `Outside a Text component: ${getName(view)}`),
    ...texts
      .filter((text) => getName(text) && isOverflowing(text))
      .map((text) => `Outside the viewport: ${getName(text)}`),
    ...[...controls, ...texts]
      .map(getName)
      .filter((name) => untranslatedPattern.test(name))
      .map((name) => `Untranslated: ${name}`),
  ];
}
