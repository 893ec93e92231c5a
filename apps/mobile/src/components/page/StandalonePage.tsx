import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyleHook } from '@/hooks/use-palette';
import { pageStyles } from './page-styles';

interface StandalonePageProps {
  children: ReactNode;
}

/** The frame of a screen that is shown outside the navigator. */
export function StandalonePage({ children }: StandalonePageProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={[pageStyles.column, styles.content]}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1 },
}));
