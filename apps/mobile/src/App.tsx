import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesProvider } from '@/components/shell/ServicesProvider';
import type { AppServices } from '@/services/app-services';

const routeContext = require.context('../app', true, /\.tsx$/);

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
