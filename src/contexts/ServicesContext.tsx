import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import type { DeviceServices } from '../services/device/types';
import { createServices, type Services } from './createServices';
import { startBackgroundSync } from './startBackgroundSync';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  device,
  children,
}: PropsWithChildren<{ device: DeviceServices }>) {
  const [services] = useState(() => createServices(device));
  useEffect(() => startBackgroundSync(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}
