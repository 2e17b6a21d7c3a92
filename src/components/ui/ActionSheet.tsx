import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetControlProps } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction {
  label: string;
  icon: IconName;
  caption?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  /** `false` entries are skipped, so `isOwner && { … }` hides an action. */
  actions: readonly (SheetAction | false)[];
}

/** Closes itself before it runs the chosen action, which may therefore present any other modal. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <Sheet {...sheetProps} layout="scroll" onClosed={runDeferredAction}>
      {actions
        .filter((action) => action !== false)
        .map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            {...rowProps}
            onPress={() => {
              deferAction(onPress);
              sheetProps.onClose();
            }}
          />
        ))}
    </Sheet>
  );
}
