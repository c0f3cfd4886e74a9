import { createItemMenuSettings, type ItemMenuAction } from "@joinery/core/settings/appSettings";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { Checkbox } from "@/components/Checkbox";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { ScrollScreen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { ITEM_ACTIONS } from "@/features/items/itemActions";
import { useServices } from "@/lib/services";

export function ItemMenuSettingsScreen(): ReactNode {
  const { settingsStore } = useServices();
  const { menuActions, menuActionOrder } = useStore(settingsStore);

  function setActionShown(action: ItemMenuAction, isShown: boolean): void {
    const shownActions = isShown
      ? [...menuActions, action]
      : menuActions.filter((other) => other !== action);
    settingsStore.setState(createItemMenuSettings(menuActionOrder, shownActions));
  }

  function setActionIndex(action: ItemMenuAction, index: number): void {
    const order = menuActionOrder.filter((other) => other !== action);
    order.splice(index, 0, action);
    settingsStore.setState(createItemMenuSettings(order, menuActions));
  }

  return (
    <ScrollScreen
      title="Item menu"
      actions={
        <Button
          variant="text"
          label="Reset"
          onPress={() => settingsStore.setState(createItemMenuSettings())}
        />
      }
    >
      <Text tone="secondary">
        Choose what appears when you press and hold an item, and in which order.
      </Text>
      <CardSection>
        {menuActionOrder.map((action, index) => {
          const { label, icon } = ITEM_ACTIONS[action];
          const isShown = menuActions.includes(action);
          return (
            <View
              key={action}
              className="min-h-12 flex-row items-center border-border border-t pr-1"
            >
              <Checkbox
                label={label}
                isChecked={isShown}
                onChange={(isChecked) => setActionShown(action, isChecked)}
                className="flex-1"
              >
                <Icon icon={icon} tone="secondary" />
                <Text
                  variant="bodyMedium"
                  tone={isShown ? "foreground" : "secondary"}
                  className="shrink"
                >
                  {label}
                </Text>
              </Checkbox>
              {isShown && (
                <>
                  <IconButton
                    icon={ArrowUpIcon}
                    label={`${label}: move up`}
                    tone="secondary"
                    isDisabled={index === 0}
                    onPress={() => setActionIndex(action, index - 1)}
                  />
                  <IconButton
                    icon={ArrowDownIcon}
                    label={`${label}: move down`}
                    tone="secondary"
                    isDisabled={index === menuActionOrder.length - 1}
                    onPress={() => setActionIndex(action, index + 1)}
                  />
                </>
              )}
            </View>
          );
        })}
      </CardSection>
    </ScrollScreen>
  );
}
