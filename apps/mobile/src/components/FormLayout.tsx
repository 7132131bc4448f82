import { createContext, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { pageStyles } from './Screen';

/** Above the keyboard of a phone in landscape, there is room for the field alone. */
const MIN_HEIGHT_FOR_BARS = 260;

/** Called by a text field with its view when it gains focus, and with `null` when it loses it. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

interface FormLayoutProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling content between two bars, which keeps the focused field clear of the keyboard. */
export function FormLayout({ header, footer, children }: FormLayoutProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const [isShort, setIsShort] = useState(false);
  const areBarsVisible = !isShort || focusedField === null;

  function centerFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (contentRef.current) {
      focusedField?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - (layout.height - height) / 2) }),
      );
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={pageStyles.fill}>
      <View
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < MIN_HEIGHT_FOR_BARS)}
        style={pageStyles.fill}
      >
        {areBarsVisible && header}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={centerFocusedField}
        >
          <View ref={contentRef} style={pageStyles.scrollContent}>
            <FieldFocusContext value={setFocusedField}>{children}</FieldFocusContext>
          </View>
        </ScrollView>
        {areBarsVisible && footer}
      </View>
    </KeyboardAvoidingView>
  );
}
