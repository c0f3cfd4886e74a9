import type { ReactNode } from "react";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { AiControls } from "../ai/AiControls";
import { CaptureControls } from "../capture/CaptureControls";
import { LockControls } from "../lock/LockControls";
import { PlanControls } from "../plans/PlanControls";
import { SpeechControls } from "../speech/SpeechControls";
import { testHooks } from "../testHooks";
import { addSampleProjects } from "./addSampleProjects";
import { LastSignInCodeRow } from "./LastSignInCodeRow";

export function DevPanel(): ReactNode {
  const services = useServices();
  return (
    <Sheet title="Dev panel">
      <CardSection title="Data">
        <CardRow
          title="Add sample projects"
          onPress={() => runAction(() => addSampleProjects(services).then(closeSheet))}
        />
        {/* Tests replace the dev API with one that has no such route. */}
        {!testHooks.apiUrl && <LastSignInCodeRow />}
      </CardSection>
      <PlanControls />
      <CaptureControls />
      <LockControls />
      <AiControls />
      <SpeechControls />
    </Sheet>
  );
}
