export const journalMessages = {
  add: 'Add',
  menu: 'Journal menu',
  export: 'Export',
  search: 'Search',
  searchInput: 'Search your journal',
  closeSearch: 'Close search',
  clearSearch: 'Clear search',
  today: 'Today',
  formatDayLabel: (date: string, severityLabel: string | null) =>
    severityLabel ? `${date}, worst severity ${severityLabel}` : `${date}, no reactions`,
  allDates: 'All dates',
  customRange: 'Custom range…',
  formatRecentDays: (dayCount: number) => `Last ${dayCount} days`,
  dateFilter: 'Dates',
  triggerFilter: 'Triggers',
  symptomFilter: 'Symptoms',
  kindFilterHint: 'Show reactions with any of these.',
  formatFilterLabel: (filterName: string, value: string) => `${filterName} filter: ${value}`,
  anyKind: 'Any',
  formatRemoveFilter: (name: string) => `Remove filter ${name}`,
  clearFilters: 'Clear filters',
  clearAllFilters: 'Clear all filters',
  empty: {
    title: 'No reactions logged yet',
    message:
      'When something flares up, note it here. A few entries are enough to start seeing patterns.',
  },
  noMatches: {
    title: 'No matches',
    message: 'No reaction fits what you’re looking for. Try fewer filters or another word.',
  },
  draft: {
    title: 'You have an unsaved entry',
    formatMessage: (startTime: string) => `Reaction started: ${startTime}`,
    resume: 'Continue editing',
    discard: 'Discard draft',
  },
  ongoing: {
    formatElapsedTime: (duration: string) => `Ongoing for ${duration}`,
    markEnded: 'Mark as ended',
    errors: {
      duration_required: null,
      reaction_not_found: 'This reaction no longer exists.',
      unexpected: 'The reaction couldn’t be marked as ended. Please try again.',
    },
    durationDialog: {
      title: 'How long did it last?',
      message:
        'This reaction started more than 7 days ago, so Dockleaf can’t work out its duration for you.',
      confirmLabel: 'Enter duration',
    },
  },
};
