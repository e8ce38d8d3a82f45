import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';

export function useIsOffline(): boolean {
  return useStore(useServices().connectivity, (state) => state.isOffline);
}
