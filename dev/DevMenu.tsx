import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SPACING } from '@/constants/layout';
import { DARK_PALETTE } from '@dockleaf/core/brand/palette';
import { DevMenuOptions } from './DevMenuOptions';
import type { DevServices } from './devServices';
import { BILLING_STATES, type BillingState } from './fakeBilling';
import { NotificationPermissionOptions } from './NotificationPermissionOptions';
import { addSampleReactions } from './sampleJournal';

const SAMPLE_REACTION_COUNTS = [3, 120, 10_000];

interface DevMenuProps {
  services: DevServices;
}

/** A bar above the app. It takes its own space in the layout, so it covers no product UI. */
export function DevMenu({ services }: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const billingState = useStore(services.billing.account, (account) => account.state);

  function refreshApp(): void {
    services.lifecycle.emitState('active');
  }

  function setBillingState(state: BillingState): void {
    services.billing.setState(state);
    refreshApp();
  }

  function loadSampleReactions(reactionCount: number): void {
    addSampleReactions(services, reactionCount).then(refreshApp, services.logError);
  }

  return (
    <View style={styles.menu}>
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.title}>Dev menu · {billingState}</Text>
      </Pressable>
      {isOpen && (
        <>
          <DevMenuOptions
            title="Billing state"
            options={BILLING_STATES}
            selectedOption={billingState}
            onSelect={setBillingState}
          />
          <NotificationPermissionOptions services={services} onChange={refreshApp} />
          <DevMenuOptions
            title="Load sample reactions"
            options={SAMPLE_REACTION_COUNTS}
            onSelect={loadSampleReactions}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: DARK_PALETTE.surfaceVariant,
  },
  title: { padding: SPACING.xs, textAlign: 'center', color: DARK_PALETTE.onSurface },
});
