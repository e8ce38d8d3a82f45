import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../domain/calendar';
import { CROWD_LEVEL_VALUES, getCrowdLevel, type CrowdLevel } from '../../domain/crowd';
import { useServices } from '../contexts/ServicesContext';
import { requestLocation } from '../services/device/location';
import { useNowMs } from './useNow';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_AGE_MS = 10 * MINUTE_MS;

/** Hides data older than MAX_AGE_MS, so that an offline device shows no outdated crowding. */
function useCrowdQuery<Data>(key: string, queryFn: () => Promise<Data>) {
  const { data, dataUpdatedAt, isLoading } = useQuery({
    queryKey: ['crowd', key],
    queryFn,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const isExpired = useNowMs() - dataUpdatedAt > MAX_AGE_MS;
  return { data: isExpired ? undefined : data, isLoading };
}

export function useCrowdLevels(): ReadonlyMap<string, CrowdLevel | null> {
  const { data } = useCrowdQuery('all', useServices().api.crowd.fetchSummaries);
  return useMemo(
    () => new Map(data?.places.map((summary) => [summary.placeId, getCrowdLevel(summary)])),
    [data],
  );
}

export function useCrowdSummary(placeId: string) {
  const { api } = useServices();
  return useCrowdQuery(placeId, () => api.crowd.fetchSummary(placeId));
}

export function useCrowdReport(placeId: string) {
  const { t } = useTranslation();
  const { api, queryClient, toasts } = useServices();

  return useMutation({
    async mutationFn(level: CrowdLevel) {
      const location = await requestLocation('precise');
      await api.crowd.sendReport(placeId, { level: CROWD_LEVEL_VALUES[level], ...location });
    },
    onSuccess() {
      toasts.showToast(t('crowd.sent'));
      void queryClient.invalidateQueries({ queryKey: ['crowd'] });
    },
  });
}
