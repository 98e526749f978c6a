import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../controls/Button';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  /** The screen's main action. It is in the header, where the keyboard cannot cover it. */
  action?: { label: string; isDisabled?: boolean; onPress(): void };
  /** Stays in view above the scrolling content. */
  pinnedContent?: ReactNode;
  /** False when the children are a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen that opens over the tabs, with a Back button. */
export function StackScreen({
  title,
  subtitle,
  action,
  pinnedContent,
  isScrollable = true,
  children,
}: StackScreenProps) {
  const navigation = useAppNavigation();

  // The keyboard would cover the toast of a failed save.
  function runAction() {
    Keyboard.dismiss();
    action?.onPress();
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} onBack={() => navigation.goBack()}>
        {action && <Button {...action} isPinned onPress={runAction} />}
      </ScreenHeader>
      {pinnedContent}
      {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
    </Screen>
  );
}
