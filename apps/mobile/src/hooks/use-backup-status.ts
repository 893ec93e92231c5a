import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isBackupDue, loadBackupStatus, type BackupStatus } from '@/services/backup-status-service';
import { useServices } from './use-services';
import { useSetting } from './use-settings';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const context = useServices();
  return useQuery({ queryKey: ['backupStatus'], queryFn: () => loadBackupStatus(context) });
}

export function useIsBackupPromptVisible(): boolean {
  const context = useServices();
  const isDismissed = useSetting('backupPromptDismissed');
  const dueQuery = useQuery({
    queryKey: ['backupDue'],
    queryFn: () => isBackupDue(context),
    enabled: !isDismissed,
  });
  return !isDismissed && dueQuery.data === true;
}
