import type { PropsWithChildren } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Column } from './Flex';

export interface FieldProps {
  label: string;
  hint?: string;
  errorText?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, errorText, children }: PropsWithChildren<FieldProps>) {
  useAnnouncement(errorText);
  return (
    <Column gap={6}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {errorText !== undefined && (
        <AppText role="alert" variant="small" color="negative">
          {errorText}
        </AppText>
      )}
      {errorText === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
