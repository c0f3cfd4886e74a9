import { useQuery } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { CardRow } from "@/components/CardRow";
import { closeSheet } from "@/components/sheet/sheetStore";
import { DEV_API_URL } from "../apiUrl";

async function fetchLastCode(): Promise<{ email: string; code: string } | null> {
  return (await fetch(`${DEV_API_URL}/dev/last-code`)).json();
}

export function LastSignInCodeRow(): ReactNode {
  const { data, isError } = useQuery({ queryKey: ["lastCode"], queryFn: fetchLastCode });
  if (!data) {
    const description = isError ? "The dev API isn't running" : "None sent yet";
    return <CardRow title="Last sign-in code" description={description} />;
  }
  return (
    <CardRow
      title={`Last sign-in code: ${data.code}`}
      description={`For ${data.email}. Tap to copy.`}
      onPress={() => setStringAsync(data.code).then(closeSheet)}
    />
  );
}
