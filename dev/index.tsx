import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '@/App';
import { DevMenu } from './DevMenu';
import { createDevServices } from './devServices';
import { parseLaunchParameters } from './launchParameters';
import { consumeLaunchUrl } from './launchUrl';
import { NotificationBanner } from './NotificationBanner';
import { seedEmptyJournal } from './sampleJournal';

const parameters = parseLaunchParameters(consumeLaunchUrl());
const services = createDevServices(parameters);

function DevRoot(): ReactNode {
  const [isSeeding, setIsSeeding] = useState(parameters.reactionCount > 0);

  useEffect(() => {
    if (!isSeeding) return;
    seedEmptyJournal(services, parameters.reactionCount)
      .catch(services.logError)
      .finally(() => setIsSeeding(false));
  }, [isSeeding]);

  if (isSeeding) return null;
  return (
    <View style={styles.root}>
      {!parameters.isDevMenuHidden && <DevMenu services={services} />}
      {services.browserNotifications && (
        <NotificationBanner scheduler={services.browserNotifications} />
      )}
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

registerRootComponent(DevRoot);
