import type { DocumentPosition, PreviewDocument } from "@joinery/core/preview/previewDocument";
import { useCallback, useEffect, useLayoutEffect } from "react";
import { useIsPremium } from "@/features/plans/hooks/usePlan";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

/**
 * Connects a displayed document to playback. Returns the handler for a tapped word, or undefined
 * on the free plan, where touching the text must not open the Paywall.
 */
export function useReadAlong(
  previewDocument: PreviewDocument,
  followPosition: (position: DocumentPosition) => void,
): ((position: DocumentPosition) => void) | undefined {
  const { playback } = useServices();
  const isPremium = useIsPremium();

  useLayoutEffect(() => playback.updateDocument(previewDocument), [playback, previewDocument]);
  // A subscription instead of a selector, so that a highlight step does not render the list.
  useEffect(() => {
    function followHighlight(): void {
      const { highlight, previewDocument: spokenDocument } = playback.store.getState();
      if (highlight && spokenDocument === previewDocument)
        followPosition({ blockIndex: highlight.blockIndex, offset: highlight.start });
    }
    followHighlight();
    return playback.store.subscribe((state, previousState) => {
      if (state.highlight !== previousState.highlight) followHighlight();
    });
  }, [playback, previewDocument, followPosition]);

  const readFromPosition = useCallback(
    (position: DocumentPosition) =>
      runAction(() => playback.startReading(previewDocument, position)),
    [playback, previewDocument],
  );
  return isPremium ? readFromPosition : undefined;
}
