import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { type PaneLayout, panZoom, type Zoom } from './zoom-geometry';

/** The offset of the picture for each accessibility action, as a fraction of the pane. */
const PAN_ACTIONS = [
  { name: 'panLeft', x: 0.5, y: 0 },
  { name: 'panRight', x: -0.5, y: 0 },
  { name: 'panUp', x: 0, y: 0.5 },
  { name: 'panDown', x: 0, y: -0.5 },
] as const;

interface ZoomViewportProps {
  label: string;
  layout: PaneLayout;
  zoom: SharedValue<Zoom>;
  children: ReactNode;
}

/** Presents its layers to a screen reader as one image, with actions that pan it. */
export function ZoomViewport({ label, layout, zoom, children }: ZoomViewportProps): ReactElement {
  const { t } = useTranslation();

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      const offset = { x: action.x * layout.pane.width, y: action.y * layout.pane.height };
      zoom.set(panZoom(zoom.get(), offset, layout));
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={PAN_ACTIONS.map(({ name }) => ({ name, label: t(`zoom.${name}`) }))}
      onAccessibilityAction={handleAction}
      style={styles.viewport}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A layer that is replaced during a gesture must not be the target of its touches.
  viewport: { flex: 1, pointerEvents: 'box-only' },
});
