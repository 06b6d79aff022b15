// react-native-web has no system text size. The screenshot build resolves the app's imports of
// "react-native" to this module, which scales text as iOS does: linearly, up to each cap.
import {
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type ComponentProps,
} from 'react';
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebWindowDimensions,
  type TextProps,
} from 'react-native';
import { createEmitter } from '../../src/utils/emitter';

export * from 'react-native';

const changes = createEmitter();
let currentFontScale = 1;

Object.assign(window, {
  setFontScale(fontScale: number) {
    currentFontScale = fontScale;
    changes.emit();
  },
});

function useFontScale(): number {
  return useSyncExternalStore(changes.subscribe, () => currentFontScale);
}

type ScalingProps = Pick<
  TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps): TextProps['style'] {
  const fontScale = useFontScale();
  if (fontScale === 1 || !allowFontScaling) {
    return style;
  }
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    !!fontSize && { fontSize: fontSize * scale },
    !!lineHeight && { lineHeight: lineHeight * scale },
  ];
}

/** Emulates `adjustsFontSizeToFit` for one line of text. */
function FittedText(props: TextProps) {
  const ref = useRef<WebText>(null);
  const { width } = useWebWindowDimensions();
  const { fontSize = 14 } = StyleSheet.flatten(props.style) ?? {};
  useLayoutEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    for (let size = fontSize; size >= fontSize / 2; size -= 0.5) {
      element.style.fontSize = `${size}px`;
      if (element.scrollWidth <= element.clientWidth) {
        break;
      }
    }
  }, [fontSize, width, props.children]);
  return <WebText {...props} ref={ref} />;
}

export function Text(props: TextProps) {
  const Component = props.adjustsFontSizeToFit ? FittedText : WebText;
  return <Component {...props} style={useScaledStyle(props)} />;
}

export function TextInput(props: ComponentProps<typeof WebTextInput>) {
  return <WebTextInput {...props} style={useScaledStyle(props)} />;
}

export function useWindowDimensions() {
  const fontScale = useFontScale();
  return { ...useWebWindowDimensions(), fontScale };
}
