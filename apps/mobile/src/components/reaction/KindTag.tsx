import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ICON_SIZE, SINGLE_LINE_MAX_FONT_SCALE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { SymptomKind, TriggerKind } from '@dockleaf/core/reaction/reaction';
import { SYMPTOM_KIND_LABELS, TRIGGER_KIND_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { tagStyles } from './tag-styles';

const KIND_LABELS = { ...TRIGGER_KIND_LABELS, ...SYMPTOM_KIND_LABELS };

interface KindTagProps {
  kind: TriggerKind | SymptomKind;
}

export function KindTag({ kind }: KindTagProps): ReactNode {
  const palette = usePalette();
  const isTrigger = kind in TRIGGER_KIND_LABELS;
  const backgroundColor = isTrigger ? palette.primaryContainer : palette.surfaceVariant;
  const color = isTrigger ? palette.onPrimaryContainer : palette.onSurface;
  return (
    <View style={[tagStyles.tag, { backgroundColor }]}>
      <AppIcon name={kind} color={color} size={ICON_SIZE.sm} />
      <AppText
        variant="secondary"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
        {KIND_LABELS[kind]}
      </AppText>
    </View>
  );
}
