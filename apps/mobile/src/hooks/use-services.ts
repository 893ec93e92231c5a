import { createContext, use } from 'react';
import type { ServiceContext } from '@/services/app-services';

export const ServicesReactContext = createContext<ServiceContext | null>(null);

export function useServices(): ServiceContext {
  const context = use(ServicesReactContext);
  if (!context) throw new Error('useServices was called outside ServicesProvider');
  return context;
}
