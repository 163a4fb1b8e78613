import { useRef } from "react";
import { RowGroup } from "./RowGroup";
import { SettingsRow } from "./SettingsRow";
import { Sheet } from "./Sheet";

/** Runs the chosen action after the sheet has closed, so that the action can open another. */
export function ActionSheet({ onClose, actions, ...sheetProps }) {
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <Sheet onClose={onClose} onClosed={runChosenAction} {...sheetProps}>
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <SettingsRow
            key={action.label}
            icon={action.icon}
            label={action.label}
            description={action.description}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
