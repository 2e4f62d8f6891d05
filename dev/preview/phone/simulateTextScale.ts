import { type ReactNode, useSyncExternalStore } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import type { PhoneController } from '../phoneController';

/** The result of `forwardRef`, which `Text` and `TextInput` are on the web. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  if (scale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Applies the `textScale` setting as a phone does. react-native-web reports a
 * `fontScale` of 1 and ignores `maxFontSizeMultiplier` and `allowFontScaling`.
 * Must run before the first render.
 */
export function simulateTextScale(phone: PhoneController): void {
  const getFontScale = () => Number(phone.getState().settings.textScale);

  // As the first listener, it changes the dimensions before the app reads them.
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = getFontScale();
  });
  phone.watchSetting('textScale', () =>
    window.visualViewport?.dispatchEvent(new Event('resize')),
  );

  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const fontScale = useSyncExternalStore(phone.subscribe, getFontScale);
      return render(scaleText(props, fontScale), ref);
    };
  }
}
