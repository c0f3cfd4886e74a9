import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";

export function ImageLoadStatus({ query }: { query: UseQueryResult }): ReactNode {
  if (query.isPending) return <Spinner label="Loading images" />;
  if (!query.isError) return null;
  return (
    <Notice
      isError
      message="Couldn't load this project's images."
      action={{ label: "Try again", onPress: query.refetch }}
    />
  );
}
