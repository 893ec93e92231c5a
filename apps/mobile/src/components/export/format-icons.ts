import type { IconName } from '@/components/ui/AppIcon';
import type { ExportFormat } from '@dockleaf/core/settings/settings';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text-outline',
  csv: 'grid-outline',
  html: 'globe-outline',
  txt: 'reader-outline',
};
