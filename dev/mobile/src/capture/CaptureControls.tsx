import { MAX_PROJECT_IMAGE_COUNT } from "@joinery/core/images/projectImage";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { photoPicker } from "@/adapters/capture/photoPicker";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Sheet } from "@/components/sheet/Sheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { TextField } from "@/components/TextField";
import { runAction } from "@/lib/runAction";
import { deliverShare } from "./browserShareReceiver";

function ShareTextSheet(): ReactNode {
  const [text, setText] = useState("a paper lantern drifting over a night market");
  return (
    <Sheet title="Share from another app" closeLabel="Cancel">
      <TextField label="Shared text" multiline value={text} onChangeText={setText} />
      <Button label="Share to Joinery" onPress={() => deliverShare({ texts: [text] })} />
    </Sheet>
  );
}

async function shareImages(): Promise<void> {
  const imageUris = await photoPicker.pickPhotos(MAX_PROJECT_IMAGE_COUNT);
  if (imageUris.length > 0) deliverShare({ imageUris });
}

/** A device receives real shares, so only the browser has these controls. */
export function CaptureControls(): ReactNode {
  if (Platform.OS !== "web") return null;
  return (
    <CardSection title="Incoming share">
      <CardRow title="Share text" onPress={() => openSheet(<ShareTextSheet />)} />
      <CardRow title="Share images" onPress={() => runAction(shareImages)} />
    </CardSection>
  );
}
