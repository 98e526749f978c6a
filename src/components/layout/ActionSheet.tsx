import { useRef } from 'react';

import { LinkRow } from '../controls/LinkRow';
import type { IconGlyph } from '../Icon';
import { Card } from './Card';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  detail?: string;
  icon?: IconGlyph;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  const hasChosenRef = useRef(false);

  // The rows can still be tapped while the sheet slides out.
  function runOnce(action: () => void) {
    if (hasChosenRef.current) return;
    hasChosenRef.current = true;
    onClose();
    action();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card isDivided>
        {actions.map(({ label, detail, icon, isDestructive, onPress }, index) => (
          <LinkRow
            key={index}
            label={label}
            detail={detail}
            icon={icon}
            kind={isDestructive ? 'destructiveAction' : 'action'}
            onPress={() => runOnce(onPress)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
