import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { Severity } from '@dockleaf/core/reaction/reaction';

const UNIT_SIZE = 5;

interface SeverityMarkerProps {
  /** Null draws nothing and keeps the marker's height. */
  severity: Severity | null;
}

/** A bar whose width grows with `severity`, so that color is not the only signal. */
export function SeverityMarker({ severity }: SeverityMarkerProps): ReactNode {
  const palette = usePalette();
  const fill = severity && {
    width: severity * UNIT_SIZE,
    backgroundColor: palette.severity[severity].fill,
  };
  return <View style={[styles.marker, fill]} />;
}

const styles = StyleSheet.create({
  marker: { height: UNIT_SIZE, borderRadius: RADIUS.full },
});
