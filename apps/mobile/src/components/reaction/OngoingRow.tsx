import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useCurrentTime } from '@/hooks/use-current-time';
import { usePalette } from '@/hooks/use-palette';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { endReaction } from '@/services/reaction-service';
import { getElapsedMinutes } from '@dockleaf/core/reaction/elapsed-time';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { formatMinutes } from '@dockleaf/core/time/time-format';

interface OngoingRowProps {
  reaction: Reaction;
}

export function OngoingRow({ reaction }: OngoingRowProps): ReactNode {
  const palette = usePalette();
  const elapsedMinutes = getElapsedMinutes(reaction.startedAt, useCurrentTime());
  const [isDurationRequired, setIsDurationRequired] = useState(false);
  const endAction = useServiceAction(endReaction, {
    errorMessages: messages.journal.ongoing.errors,
    onFailure: (code) => setIsDurationRequired(code === 'duration_required'),
  });

  function openDurationInput(): void {
    setIsDurationRequired(false);
    router.navigate(`/reaction/${reaction.id}/edit?action=end`);
  }

  return (
    <View style={styles.row}>
      <View style={styles.elapsedTime}>
        <AppIcon name="time-outline" color={palette.onSurfaceVariant} size={ICON_SIZE.sm} />
        <AppText variant="secondary" muted style={styles.text}>
          {messages.journal.ongoing.formatElapsedTime(formatMinutes(elapsedMinutes))}
        </AppText>
      </View>
      <ActionButton
        variant="text"
        compact
        label={messages.journal.ongoing.markEnded}
        onPress={() => endAction.execute(reaction.id)}
      />
      {isDurationRequired && (
        <ConfirmDialog
          {...messages.journal.ongoing.durationDialog}
          onConfirm={openDurationInput}
          onCancel={() => setIsDurationRequired(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  elapsedTime: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: 0,
  },
  text: { flexShrink: 1 },
});
