import { truncateText } from "@joinery/core/common/strings";
import { hasTokenErrors, type Translation } from "@joinery/core/translate/maskTokens";
import type { TranslateStage } from "@joinery/platform/translateEngine";
import { PROVIDER_NAMES, type TranslateEngineId } from "@joinery/shared/providers/catalog";
import { openURL } from "expo-linking";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Pill } from "@/components/Pill";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { ProgressRow } from "@/features/ai/components/ProgressRow";
import { ProviderErrorRow } from "@/features/ai/components/ProviderErrorRow";
import { PROVIDER_ACCOUNTS } from "@/features/ai/providerDescriptions";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import type { CardState } from "../hooks/useTranslationCards";
import { ExpandableText } from "./ExpandableText";

const MAX_TOKEN_LIST_LENGTH = 120;

const STAGE_MESSAGES: Record<TranslateStage, string> = {
  downloading: "Downloading language pack…",
  translating: "Translating…",
};

function describeEngine(engine: TranslateEngineId): string {
  if (engine === "system") return "Opens this device's translator, where you choose the language.";
  if (engine === "onDevice") return "Free and private. Downloads each language once.";
  return `Sends the text to ${PROVIDER_ACCOUNTS[engine].company} with your key.`;
}

function describeTokenErrors({ missingTokens, extraTokens }: Translation): string {
  const phrases = Object.entries({ "left out": missingTokens, "added an extra": extraTokens })
    .filter(([, tokens]) => tokens.length > 0)
    .map(([verb, tokens]) => `${verb} ${truncateText(tokens.join(", "), MAX_TOKEN_LIST_LENGTH)}`);
  return `This translation ${phrases.join(" and ")}`;
}

function GoogleAttribution(): ReactNode {
  return (
    <Pressable
      role="link"
      onPress={() => runAction(() => openURL("https://translate.google.com"))}
      className="-my-3 min-h-11 justify-center self-start active:opacity-60"
    >
      <Text variant="caption" tone="secondary">
        Powered by Google Translate
      </Text>
    </Pressable>
  );
}

interface TranslationCardProps {
  card: CardState;
  isTemplate: boolean;
  onStart(): void;
  onCopy(translation: Translation): void;
  onUse(translation: Translation): void;
}

export function TranslationCard({
  card,
  isTemplate,
  onStart,
  onCopy,
  onUse,
}: TranslationCardProps): ReactNode {
  const { translation } = useServices();
  const name = PROVIDER_NAMES[card.engine];
  return (
    <Card role="region" aria-label={`${name} translation`} className="grow px-3.5 py-1">
      <View className="min-h-11 flex-row items-center">
        <Text role="heading" variant="bodyMedium" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        {card.status === "idle" && (
          <Pill label="Translate" accessibleName={`Translate with ${name}`} onPress={onStart} />
        )}
        {card.status === "done" && (
          <>
            <IconButton
              icon={CopyIcon}
              label={`Copy ${name} translation`}
              tone="secondary"
              onPress={() => onCopy(card.translation)}
            />
            <Pill
              isActive
              label="Use"
              accessibleName={`Use ${name} translation`}
              onPress={() => onUse(card.translation)}
            />
          </>
        )}
      </View>
      {card.status === "idle" && (
        <Text variant="caption" tone="secondary" className="pb-2.5">
          {describeEngine(card.engine)}
        </Text>
      )}
      {(card.status === "running" || card.status === "failed") && (
        <View className="-mt-2.5">
          {card.status === "running" ? (
            <ProgressRow message={STAGE_MESSAGES[card.stage]} />
          ) : (
            <ProviderErrorRow error={card.error} onRetry={onStart} />
          )}
        </View>
      )}
      {card.status === "done" && (
        <View className="gap-2.5 pb-2.5">
          <ExpandableText
            text={card.translation.text}
            isTemplate={isTemplate}
            collapsedLineCount={12}
          />
          {hasTokenErrors(card.translation) && (
            <Notice
              isError
              message={describeTokenErrors(card.translation)}
              action={{ label: "Retry", onPress: onStart }}
            />
          )}
          {translation.isPoweredByGoogle(card.engine) && <GoogleAttribution />}
        </View>
      )}
    </Card>
  );
}
