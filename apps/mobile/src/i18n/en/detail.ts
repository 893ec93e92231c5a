import { MAX_SEVERITY, MAX_STRESS } from '@dockleaf/core/reaction/reaction';

export const detailMessages = {
  title: 'Reaction',
  formatSeverity: (severity: number) => `Severity ${severity} of ${MAX_SEVERITY}`,
  formatDuration: (duration: string) => `lasted ${duration}`,
  triggersAndSymptoms: 'Triggers and symptoms',
  formatStress: (stress: number) => `${stress} of ${MAX_STRESS}`,
  logAgain: 'Log again',
  deleteDialog: {
    title: 'Delete this reaction?',
    message: 'It will be removed from your journal, along with any photos. This can’t be undone.',
    confirmLabel: 'Delete reaction',
  },
  deleteErrors: { unexpected: 'This reaction wasn’t deleted. Please try again.' },
  missing: {
    title: 'This reaction no longer exists',
    message: 'It may have been deleted. The rest of your journal is unchanged.',
  },
};
