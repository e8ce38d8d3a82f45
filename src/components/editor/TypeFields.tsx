import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FACILITY_LABELS } from '../../../brand/labels';
import { FACILITIES } from '../../../domain/placeRecords';
import type { PlaceFormValues } from '../../hooks/editor/placeFormValues';
import { useFormField } from '../../hooks/editor/useFormField';
import { MultiChoiceField, SingleChoiceField } from '../ui/ChoiceField';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { OpeningHoursField } from './OpeningHoursField';

function TrailFields() {
  const { t } = useTranslation();
  const length = useFormField('trail.lengthKm');
  const isLoop = useFormField('trail.isLoop');
  return (
    <>
      <TextField {...length} label={t('editor.fields.length')} inputMode="decimal" />
      <SwitchRow {...isLoop} label={t('editor.fields.isLoop')} />
    </>
  );
}

function ParkFields() {
  const { t } = useTranslation();
  const facilities = useFormField('park.facilities');
  const cleanliness = useFormField('park.cleanliness');
  const barbecue = useFormField('park.barbecueAllowed');
  return (
    <>
      <MultiChoiceField
        {...facilities}
        label={t('editor.fields.facilities')}
        options={FACILITIES}
        formatOption={(facility) => FACILITY_LABELS[facility]}
      />
      <SingleChoiceField
        {...cleanliness}
        label={t('editor.fields.cleanliness')}
        options={[1, 2, 3, 4, 5]}
      />
      <SwitchRow {...barbecue} label={t('editor.fields.barbecue')} />
    </>
  );
}

function VenueFields() {
  const { t } = useTranslation();
  const cost = useFormField('venue.costNis');
  const tips = useFormField('venue.tips');
  return (
    <>
      <TextField
        {...cost}
        label={t('editor.fields.cost')}
        hint={t('editor.fields.costHint')}
        inputMode="decimal"
      />
      <OpeningHoursField />
      <TextField
        {...tips}
        multiline
        label={t('editor.fields.tips')}
        hint={t('editor.fields.tipsHint')}
      />
    </>
  );
}

export function TypeFields() {
  const type = useWatch<PlaceFormValues, 'type'>({ name: 'type' });
  if (type === 'trail') return <TrailFields />;
  return type === 'park' ? <ParkFields /> : <VenueFields />;
}
