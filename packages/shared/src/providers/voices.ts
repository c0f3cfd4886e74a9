/** Gemini's prebuilt voices. A voice's id is also its display name. */
export const AI_VOICE_DESCRIPTIONS = {
  Achernar: "Soft",
  Achird: "Friendly",
  Algenib: "Gravelly",
  Algieba: "Smooth",
  Aoede: "Breezy",
  Callirrhoe: "Easy-going",
  Charon: "Informative",
  Enceladus: "Breathy",
  Fenrir: "Excitable",
  Gacrux: "Mature",
  Iapetus: "Clear",
  Kore: "Firm",
  Leda: "Youthful",
  Puck: "Upbeat",
  Schedar: "Even",
  Sulafat: "Warm",
  Vindemiatrix: "Gentle",
  Zephyr: "Bright",
} as const;

export type AiVoiceId = keyof typeof AI_VOICE_DESCRIPTIONS;

export const AI_VOICE_IDS = Object.keys(AI_VOICE_DESCRIPTIONS) as AiVoiceId[];
