import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Destination } from '../../brand/messages';
import { buildDirectionsChain } from '../../domain/directions';
import { getDistanceKm, type Point } from '../../domain/geo';
import { getTrailhead, type Place } from '../../domain/place';
import { useServices } from '../contexts/ServicesContext';
import { readLocationIfGranted } from '../services/device/location';
import { openFirstLink, predictTarget } from '../services/device/openLinks';
import { useStackNavigation } from './useStackNavigation';
import { useThrottledAction } from './useThrottledAction';

export function useDefaultDrivingApp() {
  return useStore(useServices().preferences, (state) => state.value.drivingApp);
}

/** The Navigate action of every screen. */
export function useStartDriving() {
  const { device, preferences } = useServices();
  const navigation = useStackNavigation();

  return useThrottledAction(async (destination: Destination) => {
    const { drivingApp } = preferences.getValue();
    const chain = buildDirectionsChain(destination.point, device.platform, drivingApp);
    const isOpened = await openFirstLink(device.links, chain);
    if (!isOpened) navigation.navigate('OpenWith', { destination, hasFailed: true });
  });
}

export function usePlaceDirections(place: Place) {
  const navigation = useStackNavigation();
  const startDriving = useStartDriving();
  const destination = { name: place.name, address: place.address, point: getTrailhead(place) };

  return {
    startDriving: () => startDriving(destination),
    showAppChoices: () => navigation.navigate('OpenWith', { destination, hasFailed: false }),
  };
}

/** The app that Navigate is expected to open. */
export function usePredictedTarget(point: Point) {
  const { device } = useServices();
  const defaultApp = useDefaultDrivingApp();
  return useQuery({
    queryKey: ['predictedTarget', defaultApp],
    queryFn: () =>
      predictTarget(device.links, buildDirectionsChain(point, device.platform, defaultApp)),
  }).data;
}

/** Null unless location permission is already granted. */
export function useDistanceFromUserKm(point: Point): number | null {
  const { data: location } = useQuery({ queryKey: ['location'], queryFn: readLocationIfGranted });
  return location ? getDistanceKm(location, point) : null;
}
