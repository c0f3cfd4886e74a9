import { PROVIDER_IDS, PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow, SwitchRow } from "@/components/CardRow";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { FORCED_FAILURES, type ProviderControls } from "../providers/providerControls";
import { providerControls } from "./aiControlStores";

function formatFailure(failure: ProviderControls["forcedFailure"]): string {
  return failure?.replace("provider_", "").replaceAll("_", " ") ?? "none";
}

function formatTarget(target: ProviderControls["failureTarget"]): string {
  return target === "all" ? "All providers" : PROVIDER_NAMES[target];
}

export function AiControls(): ReactNode {
  const { providerKeys } = useServices();
  const controls = useStore(providerControls);
  const failureOptions = [null, ...FORCED_FAILURES].map((forcedFailure) => ({
    label: formatFailure(forcedFailure),
    isSelected: forcedFailure === controls.forcedFailure,
    onSelect: () => providerControls.setState({ forcedFailure }),
  }));
  const targetOptions = (["all", ...PROVIDER_IDS] as const).map((failureTarget) => ({
    label: formatTarget(failureTarget),
    isSelected: failureTarget === controls.failureTarget,
    onSelect: () => providerControls.setState({ failureTarget }),
  }));

  async function addTestKeys(): Promise<void> {
    for (const provider of PROVIDER_IDS)
      if (!(await providerKeys.readKey(provider)))
        await providerKeys.saveKey(provider, `test-key-for-${provider}`);
    showToast({ message: "Test keys added" });
  }

  return (
    <CardSection title="AI, translation and voice providers">
      <SwitchRow
        title="Use real providers"
        description="Calls them through the local API with your own keys"
        isOn={controls.mode === "real"}
        onChange={(isOn) => providerControls.setState({ mode: isOn ? "real" : "fake" })}
      />
      <CardRow
        title="Add test keys"
        description="The fakes accept any key"
        onPress={() => runAction(addTestKeys)}
      />
      <CardRow
        title="Forced failure"
        value={formatFailure(controls.forcedFailure)}
        onPress={() => openSheet(<MenuSheet title="Forced failure" options={failureOptions} />)}
      />
      <CardRow
        title="Failing provider"
        value={formatTarget(controls.failureTarget)}
        onPress={() => openSheet(<MenuSheet title="Failing provider" options={targetOptions} />)}
      />
      {Platform.OS === "web" && (
        <SwitchRow
          title="System and On-device translators"
          description="Turn off to simulate a device without them"
          isOn={controls.hasDeviceEngines}
          onChange={(hasDeviceEngines) => providerControls.setState({ hasDeviceEngines })}
        />
      )}
    </CardSection>
  );
}
