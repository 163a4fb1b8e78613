import { useDeferredAction } from "../../hooks/useDeferredAction";
import { RowGroup } from "./RowGroup";
import { SettingsRow } from "./SettingsRow";
import { Sheet } from "./Sheet";

/** Runs the chosen action after the sheet has closed, so that the action can open another. */
export function ActionSheet({ onClose, actions, ...sheetProps }) {
  const { closeThenRun, onClosed } = useDeferredAction(onClose);
  return (
    <Sheet onClose={onClose} onClosed={onClosed} {...sheetProps}>
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <SettingsRow
            key={action.label}
            icon={action.icon}
            label={action.label}
            description={action.description}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
