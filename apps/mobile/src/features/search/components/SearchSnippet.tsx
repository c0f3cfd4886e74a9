import { createSnippet } from "@joinery/core/search/createSnippet";
import type { ReactNode } from "react";
import { Text } from "@/components/Text";

interface SearchSnippetProps {
  text: string;
  /** The result of `parseSearchTerms`. */
  terms: readonly string[];
}

/** The part of `text` around its first match, with the matches highlighted. Render it in a `Text`. */
export function SearchSnippet({ text, terms }: SearchSnippetProps): ReactNode {
  return createSnippet(text, terms).map((segment, index) =>
    segment.isMatch ? (
      // biome-ignore lint/suspicious/noArrayIndexKey: segments have no identity.
      <Text key={index} testID="search-match" variant="button" className="rounded-sm bg-accent-5">
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
