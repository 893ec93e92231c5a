import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { CustomFieldDefinition } from '@dockleaf/core/custom-field/custom-field';
import { getFieldRowProps } from './field-row-props';

interface FieldActionRowProps {
  field: CustomFieldDefinition;
  actionLabel: string;
  onPress: () => void;
}

export function FieldActionRow({ field, actionLabel, onPress }: FieldActionRowProps): ReactNode {
  const palette = usePalette();
  const rowProps = getFieldRowProps(field);
  return (
    <Touchable
      aria-label={`${actionLabel} ${rowProps.title}, ${rowProps.subtitle}`}
      onPress={onPress}>
      <ListRow {...rowProps}>
        <AppText
          variant="control"
          weight="semibold"
          color={palette.primary}
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
          {actionLabel}
        </AppText>
      </ListRow>
    </Touchable>
  );
}
