import type { DocumentPosition, PreviewBlock } from "@joinery/core/preview/previewDocument";
import { type RefObject, useLayoutEffect, useMemo, useRef } from "react";
import type { FlatList, ScrollViewProps } from "react-native";
import type { BlockLayout, ScrollAnchor } from "../BlockLayout";
import type { PreviewAppearance } from "./usePreviewAppearance";

const FOLLOW_SUSPENSION_MS = 4_000;
/** Covers a scroll animation, or the measurements that follow a change of appearance. */
const SETTLE_DURATION_MS = 400;
// Fractions of the viewport's height.
const FOLLOW_MIN_FRACTION = 0.08;
const FOLLOW_TARGET_FRACTION = 0.3;
const FOLLOW_MAX_FRACTION = 0.7;

interface DocumentScroll {
  listProps: ScrollViewProps & { ref: RefObject<FlatList<PreviewBlock> | null>; onWheel(): void };
  /** Scrolls `position` into view, unless it is already there or the user has just scrolled. */
  followPosition(position: DocumentPosition): void;
}

/** Follows a position on request, and keeps the top line in place when `appearance` changes. */
export function useDocumentScroll(
  layout: BlockLayout,
  appearance: PreviewAppearance,
): DocumentScroll {
  const listRef = useRef<FlatList<PreviewBlock>>(null);
  const { current: state } = useRef({
    scrollY: 0,
    viewportHeight: 0,
    topAnchor: { blockIndex: 0, fraction: 0 } satisfies ScrollAnchor,
    anchoredUntilMs: 0,
    suspendedUntilMs: 0,
    animatingUntilMs: 0,
  });

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of `appearance` is the trigger.
  useLayoutEffect(() => {
    if (state.scrollY > 0) state.anchoredUntilMs = Date.now() + SETTLE_DURATION_MS;
  }, [appearance]);

  return useMemo(() => {
    const scrollToY = (y: number, animated: boolean): void =>
      listRef.current?.scrollToOffset({ offset: Math.max(y, 0), animated });
    const suspendFollowing = (): void => {
      state.suspendedUntilMs = Date.now() + FOLLOW_SUSPENSION_MS;
      state.anchoredUntilMs = 0;
    };
    return {
      listProps: {
        ref: listRef,
        scrollEventThrottle: 50,
        onLayout: ({ nativeEvent }) => {
          state.viewportHeight = nativeEvent.layout.height;
        },
        onScroll: ({ nativeEvent }) => {
          state.scrollY = nativeEvent.contentOffset.y;
          if (Date.now() >= state.anchoredUntilMs)
            state.topAnchor = layout.findAnchorAtY(state.scrollY);
        },
        onContentSizeChange: () => {
          if (Date.now() < state.anchoredUntilMs)
            // The blocks report their heights after the list does.
            requestAnimationFrame(() => scrollToY(layout.getAnchorY(state.topAnchor), false));
        },
        onScrollBeginDrag: suspendFollowing,
        onScrollEndDrag: suspendFollowing,
        onWheel: suspendFollowing,
      },
      followPosition: (position) => {
        const { scrollY, viewportHeight } = state;
        if (viewportHeight === 0 || Date.now() < state.suspendedUntilMs) return;
        const y = layout.getAnchorY(layout.findAnchorAtPosition(position));
        const fraction = (y - scrollY) / viewportHeight;
        if (fraction >= FOLLOW_MIN_FRACTION && fraction <= FOLLOW_MAX_FRACTION) return;
        const isNear = Math.abs(fraction) < 1.5;
        if (isNear && Date.now() < state.animatingUntilMs) return;
        if (isNear) state.animatingUntilMs = Date.now() + SETTLE_DURATION_MS;
        scrollToY(y - viewportHeight * FOLLOW_TARGET_FRACTION, isNear);
      },
    };
  }, [layout, state]);
}
