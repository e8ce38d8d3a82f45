import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_TYPE_LABELS, SEASON_LABELS, TAG_LABELS } from '../../../brand/labels';
import { listActivityTypes } from '../../../domain/filters';
import { PLACE_TYPES, SEASONS } from '../../../domain/place';
import { EDITABLE_TAGS } from '../../../domain/placeInput';
import { useFormField } from '../../hooks/editor/useFormField';
import { useAllPlaces } from '../../hooks/useMatchingPlaces';
import { MultiChoiceField, SingleChoiceField } from '../ui/ChoiceField';
import { TextField } from '../ui/TextField';

function ActivityFields() {
  const { t } = useTranslation();
  const publishedPlaces = useAllPlaces();
  const { value: activityTypes, errorText, onChange } = useFormField('activityTypes');
  const newActivityTypes = useFormField('newActivityTypes');
  const options = useMemo(
    () => listActivityTypes([{ activityTypes }, ...publishedPlaces]),
    [activityTypes, publishedPlaces],
  );

  return (
    <>
      {options.length > 0 && (
        <MultiChoiceField
          label={t('editor.fields.activityTypes')}
          options={options}
          value={activityTypes}
          onChange={onChange}
        />
      )}
      <TextField
        {...newActivityTypes}
        label={t('editor.fields.newActivityTypes')}
        errorText={errorText}
      />
    </>
  );
}

export function BasicFields() {
  const { t } = useTranslation();
  const name = useFormField('name');
  const type = useFormField('type');
  const description = useFormField('description');
  const seasons = useFormField('seasons');
  const tags = useFormField('tags');

  return (
    <>
      <TextField {...name} label={t('editor.fields.name')} />
      <SingleChoiceField
        label={t('editor.fields.type')}
        options={PLACE_TYPES}
        formatOption={(option) => PLACE_TYPE_LABELS[option]}
        value={type.value}
        onChange={(option) => type.onChange(option ?? type.value)}
      />
      <TextField {...description} multiline label={t('editor.fields.description')} />
      <MultiChoiceField
        {...seasons}
        label={t('editor.fields.seasons')}
        options={SEASONS}
        formatOption={(season) => SEASON_LABELS[season]}
      />
      <MultiChoiceField
        {...tags}
        label={t('editor.fields.tags')}
        options={EDITABLE_TAGS}
        formatOption={(tag) => TAG_LABELS[tag]}
      />
      <ActivityFields />
    </>
  );
}
