import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from './theme';

// FlashList mounts rows this many points beyond the viewport. Its default differs by platform.
const DRAW_DISTANCE = 250;
const NO_POSITION_ANCHORING = { disabled: true };

/**
 * A FlashList with the margins of a Screen. An item that is added at the top pushes the others down. The header is shown
 * first, because measuring the rows takes several layout passes.
 */
export function VirtualizedColumn({ data, ListFooterComponent, ...listProps }) {
  const isFirstRenderDone = useDeferredValue(true, false);
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // Padding, not maxWidth, centers the column on a tablet: FlashList sizes its items from its own width and padding.
  const contentContainerStyle = {
    paddingHorizontal: spacing.screen + Math.max(0, width - sizes.maxContentWidth) / 2,
    paddingBottom: spacing.xl + insets.bottom,
  };
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      contentContainerStyle={contentContainerStyle}
      data={isFirstRenderDone ? data : []}
      ListFooterComponent={isFirstRenderDone ? ListFooterComponent : null}
      {...listProps}
    />
  );
}
