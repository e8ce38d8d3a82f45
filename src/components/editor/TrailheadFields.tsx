import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REGION_LABELS } from '../../../brand/labels';
import { isolateLtr } from '../../../brand/placeText';
import { parseCoordinates } from '../../../domain/coordinateInput';
import { formatPoint } from '../../../domain/geo';
import { findRegion, REGIONS } from '../../../domain/regions';
import type { PlaceFormValues } from '../../hooks/editor/placeFormValues';
import { useFormField } from '../../hooks/editor/useFormField';
import { useStartDriving } from '../../hooks/useDirections';
import { Button } from '../ui/Button';
import { SingleChoiceField } from '../ui/ChoiceField';
import { Row } from '../ui/Flex';
import { TextField } from '../ui/TextField';
import { PinPicker } from './PinPicker';

export function TrailheadFields() {
  const { t } = useTranslation();
  const { getValues, trigger } = useFormContext<PlaceFormValues>();
  const startDriving = useStartDriving();
  const trailhead = useFormField('trailhead');
  const center = useFormField('center');
  const region = useFormField('region');
  const address = useFormField('address');
  const point = parseCoordinates(trailhead.value).value;
  const [derivedRegion, setDerivedRegion] = useState(() => point && findRegion(point));
  const [isPicking, setIsPicking] = useState(false);

  /** Region and address follow the point until the editor sets them. */
  function changeTrailhead(text: string) {
    const isPaste = Math.abs(text.length - trailhead.value.length) > 1;
    trailhead.onChange(text);
    if (isPaste || trailhead.errorText) void trigger('trailhead');

    const newPoint = parseCoordinates(text).value;
    if (!newPoint) return;
    const newRegion = findRegion(newPoint);
    const derivedAddress = derivedRegion && REGION_LABELS[derivedRegion];
    if ([null, derivedRegion].includes(region.value)) region.onChange(newRegion);
    if (['', derivedAddress].includes(address.value)) address.onChange(REGION_LABELS[newRegion]);
    setDerivedRegion(newRegion);
  }

  return (
    <>
      <TextField
        {...trailhead}
        isLtr
        label={t('editor.fields.trailhead')}
        hint={
          point
            ? t('editor.parsedPoint', { point: isolateLtr(formatPoint(point)) })
            : t('editor.fields.trailheadHint')
        }
        onChange={changeTrailhead}
        onBlur={() => void trigger('trailhead')}
      />
      <Row wraps>
        <Button
          grows
          isCompact
          variant="secondary"
          icon="map-outline"
          label={t('editor.dropPin')}
          onPress={() => setIsPicking(true)}
        />
        <Button
          grows
          isCompact
          variant="secondary"
          icon="navigate-outline"
          label={t('editor.tryNavigation')}
          disabled={!point}
          onPress={() =>
            point && startDriving({ name: getValues('name'), address: address.value, point })
          }
        />
      </Row>
      <SingleChoiceField
        {...region}
        label={t('editor.fields.region')}
        options={REGIONS}
        formatOption={(option) => REGION_LABELS[option]}
      />
      <TextField {...address} label={t('editor.fields.address')} />
      <TextField {...center} isLtr label={t('editor.fields.center')} />
      {isPicking && (
        <PinPicker
          initialPoint={point}
          onConfirm={(picked) => changeTrailhead(formatPoint(picked))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
