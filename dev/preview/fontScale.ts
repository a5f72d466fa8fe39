import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The object that `forwardRef` returns, which is how react-native-web defines its components. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => unknown;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates the phone's text size setting, which react-native-web ignores. */
export function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
