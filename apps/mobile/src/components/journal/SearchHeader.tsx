import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { pageStyles } from '@/components/page/page-styles';
import { BORDER_WIDTH, RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SIZE } from '@/constants/layout';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useJournalFilters } from '@/hooks/use-journal-filters';
import { createStyleHook } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';

/** Each search term is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_QUERY_LENGTH = 500;

interface SearchHeaderProps {
  onClose: () => void;
}

export function SearchHeader({ onClose }: SearchHeaderProps): ReactNode {
  const styles = useStyles();
  const { filters, updateFilters } = useJournalFilters();

  function closeSearch(): void {
    updateFilters({ searchText: '' });
    onClose();
  }

  useAndroidBack(closeSearch);

  return (
    <View style={[pageStyles.column, pageStyles.header]}>
      <Searchbar
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        placeholder={messages.journal.searchInput}
        accessibilityLabel={messages.journal.searchInput}
        value={filters.searchText}
        onChangeText={(searchText) => updateFilters({ searchText })}
        icon="chevron-back"
        searchAccessibilityLabel={messages.journal.closeSearch}
        onIconPress={closeSearch}
        clearIcon="close-circle"
        clearAccessibilityLabel={messages.journal.clearSearch}
        style={styles.searchBar}
        inputStyle={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  searchBar: {
    flex: 1,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  input: { minHeight: SIZE.textInput },
}));
