import type { ReactNode } from "react";
import { View } from "react-native";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { ScrollScreen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { LegalLink } from "@/features/plans/components/PlanOffers";

/** Descriptions by row title, by section title. */
const SECTIONS = {
  "On this device": {
    "Your work":
      "Projects, images, the warehouse, copy history, deleted text and earlier versions are stored here. Your device's own backup can include them.",
    "Keys and passcode":
      "Provider keys, your sign-in and a hash of your passcode are in the device's secure storage. Joinery never sees your face or fingerprint.",
    "Clipboard and photos":
      "Joinery reads the clipboard only when you paste or use the Clipboard placeholder. It sees only the photos you pick or share, and removes their location.",
  },
  "If you sign in": {
    "What the server keeps":
      "Your email address, projects, images, saved selections, dictionary and saved audio. Hidden projects sync too, and nothing is end-to-end encrypted.",
    "Your email address": "It identifies your account and receives sign-in codes, nothing else.",
    "Deleting it all":
      "Settings > Account > Delete account removes everything from the server at once. Server backups keep it until they are replaced.",
  },
  "If you use them": {
    "Cloud translation, AI and the AI voice":
      "The text or photo and your key go through Joinery's server to the service you chose: Google, DeepL, OpenAI, Anthropic or xAI. Our server doesn't keep them. That service's own policy applies.",
    "AAC export": "Joinery's server converts the audio and doesn't keep the result.",
    "Device translators and voices":
      "They come from Apple, Google or an app on your device, under their own policies. Some work online or report usage to their maker.",
    "Web images in a preview": "One loads from its website only when you tap it.",
    Premium: "Apple or Google handles the payment. Joinery's server gets no purchase details.",
  },
};

export function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen title="Privacy" parentHref="/settings">
      <Text tone="secondary">
        Joinery works without an account. It shows no ads and doesn't track you. Its server uses
        your IP address only to limit abuse, and logs no addresses or content.
      </Text>
      {/* The page has no control, and a keyboard can scroll only what it can focus. */}
      <View tabIndex={0} className="gap-4">
        {Object.entries(SECTIONS).map(([sectionTitle, rows]) => (
          <CardSection key={sectionTitle} title={sectionTitle}>
            {Object.entries(rows).map(([title, description]) => (
              <CardRow key={title} title={title} description={description} />
            ))}
          </CardSection>
        ))}
      </View>
      <LegalLink label="Full privacy policy" url={process.env.EXPO_PUBLIC_PRIVACY_URL} />
    </ScrollScreen>
  );
}
