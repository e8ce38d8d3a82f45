import { useState } from 'react';
import { buildInvitationMessage } from '../../brand/messages';
import { addDays, findNextWeekday, SATURDAY } from '../../domain/calendar';
import type { Schedule } from '../../domain/invitationLink';
import { isClosedAt } from '../../domain/openingHours';
import type { Place } from '../../domain/place';
import { useServices } from '../contexts/ServicesContext';
import { tryOpenWhatsApp } from '../services/device/openLinks';
import { useExternalActions } from './useExternalActions';
import { useIsraelNow } from './useNow';
import { useStackNavigation } from './useStackNavigation';
import { useThrottledAction } from './useThrottledAction';

export const QUICK_DAY_CHOICES = ['today', 'tomorrow', 'friday', 'saturday'] as const;
type QuickDayChoice = (typeof QUICK_DAY_CHOICES)[number];
type DayChoice = QuickDayChoice | 'custom' | 'none';

function getQuickDays(today: string): Record<QuickDayChoice, string> {
  const saturday = findNextWeekday(today, SATURDAY);
  return { today, tomorrow: addDays(today, 1), friday: addDays(saturday, -1), saturday };
}

export function useInvitationDraft(place: Place, schedule?: Schedule) {
  const { device, outings } = useServices();
  const { shareMessage } = useExternalActions();
  const navigation = useStackNavigation();
  const now = useIsraelNow();

  const initialSchedule = schedule?.day && schedule.day >= now.day ? schedule : null;
  const [dayChoice, setDayChoice] = useState<DayChoice>(initialSchedule ? 'custom' : 'saturday');
  const [customDay, setCustomDay] = useState(initialSchedule?.day ?? now.day);
  const [time, setTime] = useState(initialSchedule?.time ?? null);
  const [note, setNote] = useState('');

  const quickDays = getQuickDays(now.day);
  const day = { ...quickDays, custom: customDay, none: null }[dayChoice];
  const invitation = { placeId: place.id, day, time: day && time };
  const message = buildInvitationMessage({
    publicUrl: device.apiUrl,
    placeName: place.name,
    invitation,
    note,
  });

  const sendInvitation = useThrottledAction(async (channel: 'whatsApp' | 'shareSheet') => {
    const isWhatsAppOpened =
      channel === 'whatsApp' && (await tryOpenWhatsApp(device.links, message));
    if (!isWhatsAppOpened && !(await shareMessage(message))) return;
    if (day) outings.saveOuting({ ...invitation, day, placeName: place.name });
    // Android reports a dismissed share sheet as shared, so only WhatsApp closes the draft.
    if (isWhatsAppOpened) navigation.goBack();
  });

  function selectCustomDay(selectedDay: string) {
    setCustomDay(selectedDay);
    setDayChoice('custom');
  }

  return {
    day,
    time,
    note,
    dayChoice,
    quickDays,
    message,
    isVenueClosed: day !== null && isClosedAt(place.venue?.openingHours ?? [], day, time),
    hasPassed: day !== null && `${day} ${time ?? now.time}` < `${now.day} ${now.time}`,
    setDayChoice,
    selectCustomDay,
    setTime,
    setNote,
    sendInvitation,
  };
}

export type InvitationDraft = ReturnType<typeof useInvitationDraft>;
