import type { SystemVoice } from "@joinery/platform/speechEngine";
import { LANGUAGE_NAMES } from "@joinery/shared/providers/languages";
import { compareStrings } from "../../common/strings";

interface VoiceOption {
  id: string;
  name: string;
  languageName: string;
}

function getLanguageName(tag: string): string {
  const names: Record<string, string> = LANGUAGE_NAMES;
  const [language = "", region] = tag.split("-");
  const name = names[language];
  return names[tag] ?? (name ? `${name} (${region})` : tag);
}

/** Names and sorts `voices` for a picker, with those of the device's language first. */
export function listVoiceOptions(voices: readonly SystemVoice[], locale: string): VoiceOption[] {
  const getRank = ({ language }: SystemVoice): number =>
    Number(language !== locale) + Number(language.split("-")[0] !== locale.split("-")[0]);
  const countsByLanguage = new Map<string, number>();
  return [...voices]
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        compareStrings(first.language + first.name, second.language + second.name),
    )
    .map(({ id, name, language }) => {
      const voiceNumber = (countsByLanguage.get(language) ?? 0) + 1;
      countsByLanguage.set(language, voiceNumber);
      // Android has no display names: it repeats an id such as "en-us-x-sfg-local".
      const isIdentifier = name === id && /^[a-z]{2,3}[-_]/.test(name);
      const languageName = getLanguageName(language);
      return { id, name: isIdentifier ? `Voice ${voiceNumber}` : name, languageName };
    });
}
