import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { WrapRow } from '@/components/ui/WrapRow';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { useServiceAction } from '@/hooks/use-service-action';
import { useSnackbar } from '@/hooks/use-snackbar';
import { messages } from '@/i18n/messages';
import { openSubscriptionManagement, restoreSubscription } from '@/services/entitlement-service';

export function SubscriptionActions(): ReactNode {
  const isEntitled = useIsEntitled();
  const showSnackbar = useSnackbar();
  const errorMessages = messages.paywall.billingErrors;
  const manageAction = useServiceAction(openSubscriptionManagement, { errorMessages });
  const restoreAction = useServiceAction(restoreSubscription, {
    errorMessages,
    onSuccess: () => showSnackbar(messages.settings.subscription.restored),
  });

  const manageButton = (
    <ActionButton
      variant="text"
      compact
      label={messages.settings.subscription.manage}
      loading={manageAction.isPending}
      onPress={manageAction.execute}
    />
  );
  if (isEntitled) return manageButton;
  return (
    <WrapRow style={styles.row}>
      <ActionButton
        compact
        label={messages.paywall.subscribe}
        onPress={() => router.navigate('/paywall')}
        style={styles.subscribeButton}
      />
      <ActionButton
        variant="text"
        compact
        label={messages.paywall.restore}
        loading={restoreAction.isPending}
        onPress={restoreAction.execute}
      />
      {manageButton}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', justifyContent: 'center' },
  subscribeButton: { flexGrow: 1 },
});
