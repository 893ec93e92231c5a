import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/ui/IconAction';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { usePressThrottle } from '@/hooks/use-press-throttle';
import { useServiceAction } from '@/hooks/use-service-action';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import { moveCustomField } from '@/services/custom-field-service';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import { FieldGroup } from './FieldGroup';

interface FieldOrderListProps {
  activeFields: CustomField[];
}

/** Uses buttons, because a screen reader cannot operate a drag gesture. */
export function FieldOrderList({ activeFields }: FieldOrderListProps): ReactNode {
  const text = messages.customFields;
  const { haptics } = useServices();
  const throttlePress = usePressThrottle();
  const moveAction = useServiceAction(moveCustomField, {
    errorMessages: text.changeErrors,
    onSuccess(_value, { targetIndex }) {
      haptics.signalSelection();
      AccessibilityInfo.announceForAccessibility(
        text.formatPosition(targetIndex + 1, activeFields.length),
      );
    },
  });

  function moveField(fieldId: string, targetIndex: number): void {
    throttlePress(() => moveAction.execute({ fieldId, targetIndex }));
  }

  return (
    <FieldGroup label={text.activeLabel} hint={text.activeHint}>
      {activeFields.map(({ id, name }, index) => (
        <ListRow key={id} title={name}>
          <View style={styles.buttons}>
            <IconAction
              icon="arrow-up"
              label={text.formatMoveUpLabel(name)}
              disabled={index === 0}
              onPress={() => moveField(id, index - 1)}
            />
            <IconAction
              icon="arrow-down"
              label={text.formatMoveDownLabel(name)}
              disabled={index === activeFields.length - 1}
              onPress={() => moveField(id, index + 1)}
            />
          </View>
        </ListRow>
      ))}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.sm },
});
