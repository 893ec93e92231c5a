import type { ReactNode } from 'react';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSetting } from '@/hooks/use-settings';
import { messages } from '@/i18n/messages';
import { changeAppLock } from '@/services/app-lock-service';

export function AppLockRow(): ReactNode {
  const { rowTitle, rowSubtitleOn, rowSubtitleOff, prompts, errors } = messages.appLock;
  const isLockEnabled = useSetting('appLockEnabled');
  const changeAction = useServiceAction(changeAppLock, { errorMessages: errors });

  function handleChange(enabled: boolean): void {
    changeAction.execute({ enabled, promptMessage: enabled ? prompts.enable : prompts.disable });
  }

  return (
    <ToggleRow
      icon="lock-closed-outline"
      title={rowTitle}
      subtitle={isLockEnabled ? rowSubtitleOn : rowSubtitleOff}
      value={isLockEnabled}
      onChange={handleChange}
    />
  );
}
