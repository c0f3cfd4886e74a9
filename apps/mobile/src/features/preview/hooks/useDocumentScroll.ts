import type { DocumentPosition, PreviewBlock } from "@joinery/core/preview/previewDocument";
import { type RefObject, useLayoutEffect, useMemo, useRef } from "react";
import type { FlatList, ScrollViewProps } from "react-native";
import type { BlockLayout } from "../BlockLayout";
import type { PreviewAppearance } from "./usePreviewAppearance";

const FOLLOW_SUSPENSION_MS = 4_000;
const SCROLL_ANIMATION_MS = 400;
/** Covers the measurements that follow a jump or a change of appearance. */
const ANCHOR_DURATION_MS = 2_000;
// Fractions of the viewport's height.
const FOLLOW_MIN_FRACTION = 0.08;
const FOLLOW_TARGET_FRACTION = 0.3;
const FOLLOW_MAX_FRACTION = 0.7;
const MAX_ANIMATED_FRACTION = 1.5;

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
    targetScrollY: 0,
    viewportHeight: 0,
    hasContent: false,
    position: null as DocumentPosition | null,
    /** True while `position` waits for the list's first layout. */
    isPositionPending: false,
    anchor: { blockIndex: 0, fraction: 0, viewportY: 0 },
    anchoredUntilMs: 0,
    suspendedUntilMs: 0,
    animatingUntilMs: 0,
  });

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of `appearance` is the trigger.
  useLayoutEffect(() => {
    if (state.scrollY > 0) state.anchoredUntilMs = Date.now() + ANCHOR_DURATION_MS;
  }, [appearance]);

  const documentScroll = useMemo((): DocumentScroll => {
    const scrollToAnchor = (animated: boolean): void => {
      state.targetScrollY = Math.max(layout.getAnchorY(state.anchor) - state.anchor.viewportY, 0);
      listRef.current?.scrollToOffset({ offset: state.targetScrollY, animated });
    };
    const suspendFollowing = (): void => {
      state.suspendedUntilMs = Date.now() + FOLLOW_SUSPENSION_MS;
      state.anchoredUntilMs = 0;
    };
    const followPosition = (position: DocumentPosition): void => {
      const { viewportHeight } = state;
      const scrollY = Date.now() < state.animatingUntilMs ? state.targetScrollY : state.scrollY;
      state.position = position;
      state.isPositionPending = viewportHeight === 0 || !state.hasContent;
      if (state.isPositionPending || Date.now() < state.suspendedUntilMs) return;
      const anchor = layout.findAnchorAtPosition(position);
      const fraction = (layout.getAnchorY(anchor) - scrollY) / viewportHeight;
      if (fraction >= FOLLOW_MIN_FRACTION && fraction <= FOLLOW_MAX_FRACTION) return;
      const isNear = Math.abs(fraction) < MAX_ANIMATED_FRACTION;
      state.anchor = { ...anchor, viewportY: viewportHeight * FOLLOW_TARGET_FRACTION };
      // A jump lands on estimated heights, so its anchor is held while the blocks are measured.
      state[isNear ? "animatingUntilMs" : "anchoredUntilMs"] =
        Date.now() + (isNear ? SCROLL_ANIMATION_MS : ANCHOR_DURATION_MS);
      scrollToAnchor(isNear);
    };
    const followPendingPosition = (): void => {
      if (state.isPositionPending && state.position) followPosition(state.position);
    };
    return {
      listProps: {
        ref: listRef,
        scrollEventThrottle: 50,
        onLayout: ({ nativeEvent }) => {
          state.viewportHeight = nativeEvent.layout.height;
          followPendingPosition();
        },
        onScroll: ({ nativeEvent }) => {
          state.scrollY = nativeEvent.contentOffset.y;
          if (Date.now() >= state.anchoredUntilMs)
            state.anchor = { ...layout.findAnchorAtY(state.scrollY), viewportY: 0 };
        },
        onContentSizeChange: () => {
          state.hasContent = true;
          followPendingPosition();
          if (Date.now() < state.anchoredUntilMs)
            // The blocks report their heights after the list does.
            requestAnimationFrame(() => scrollToAnchor(false));
        },
        onScrollBeginDrag: suspendFollowing,
        onScrollEndDrag: suspendFollowing,
        onWheel: suspendFollowing,
      },
      followPosition,
    };
  }, [layout, state]);

  useLayoutEffect(
    () =>
      layout.lineMeasurements.subscribe((blockIndex) => {
        if (state.position?.blockIndex === blockIndex)
          documentScroll.followPosition(state.position);
      }),
    [layout, state, documentScroll],
  );
  return documentScroll;
}
