import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { MinusIcon, PlusIcon } from '@/constants/icons';
import { cardColors, radii, spacing } from '@/constants/theme';
import type { HtmlViewerProps } from '@/types/services';

import { ControlButton } from './ControlButton';

const PAGE_WIDTH_PX = 794;
const MAX_ZOOM = 3;
const ZOOM_STEP = 0.5;

/** Buttons take the place of a phone's pinch gesture. */
export function HtmlViewer({ uri, accessibilityLabel }: HtmlViewerProps) {
  const [viewerWidth, setViewerWidth] = useState(0);
  const [documentHeight, setDocumentHeight] = useState(0);
  const [zoom, setZoom] = useState(1);
  const scale = (viewerWidth * zoom) / PAGE_WIDTH_PX;
  const scaledSize = { width: viewerWidth * zoom, height: documentHeight * scale };

  return (
    <View
      style={styles.viewer}
      onLayout={(event) => setViewerWidth(event.nativeEvent.layout.width)}
    >
      <div style={SCROLLER_STYLE}>
        <div style={{ ...scaledSize, overflow: 'hidden' }}>
          {/* Scripts stay blocked. The origin is shared so that the height can be read. */}
          <iframe
            src={uri}
            title={accessibilityLabel}
            sandbox="allow-same-origin"
            width={PAGE_WIDTH_PX}
            height={documentHeight}
            style={{ ...FRAME_STYLE, transform: `scale(${scale})` }}
            onLoad={({ currentTarget }) =>
              setDocumentHeight(currentTarget.contentDocument?.documentElement.scrollHeight ?? 0)
            }
          />
        </div>
      </div>
      <View style={styles.zoomButtons}>
        <ControlButton
          Icon={PlusIcon}
          label="Zoom in"
          onPress={() => setZoom(Math.min(zoom + ZOOM_STEP, MAX_ZOOM))}
        />
        <ControlButton
          Icon={MinusIcon}
          label="Zoom out"
          onPress={() => setZoom(Math.max(zoom - ZOOM_STEP, 1))}
        />
      </View>
    </View>
  );
}

const SCROLLER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  scrollbarWidth: 'none',
};
const FRAME_STYLE: CSSProperties = { border: 0, transformOrigin: '0 0', pointerEvents: 'none' };

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  zoomButtons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: cardColors.background,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.35)',
  },
});
