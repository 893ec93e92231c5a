import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { messages } from '@/i18n/messages';

interface UnsavedChangesGuardProps {
  /** After a save, navigate from an effect, once this has rendered as false. */
  hasUnsavedChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before the screen is left by a button, Android back or the iOS swipe. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onDiscard,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      {...messages.common.discardDialog}
      destructive
      onConfirm={() => discardChanges(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
