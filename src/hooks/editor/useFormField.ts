import { useController, type FieldPath, type FieldPathValue } from 'react-hook-form';
import type { PlaceFormValues } from './placeFormValues';

/** Returns the props that connect a UI kit field to the enclosing place form. */
export function useFormField<Name extends FieldPath<PlaceFormValues>>(name: Name) {
  const { field, fieldState } = useController<PlaceFormValues, Name>({ name });
  return {
    value: field.value,
    errorText: fieldState.error?.message,
    onChange: (value: FieldPathValue<PlaceFormValues, Name>) => field.onChange(value),
  };
}
