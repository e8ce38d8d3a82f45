import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ACCOUNT_ERRORS } from '../../brand/accountErrors';
import { CODE_LENGTH, emailSchema } from '../../domain/account';
import { useServices } from '../contexts/ServicesContext';
import { formatError, hasErrorCode } from '../services/api/requestError';

/** Keeps the digits. A pasted whole code replaces whatever was typed before it. */
function extractCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = new RegExp(`\\d{${CODE_LENGTH}}`).exec(addedText)?.[0];
  return pastedCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function useSignIn() {
  const { api, session } = useServices();
  const [emailText, setEmailText] = useState('');
  const [code, setCode] = useState('');
  const [codeRequest, setCodeRequest] = useState<{ email: string; sentAtMs: number } | null>(null);
  const [errorText, setErrorText] = useState<string>();

  const showError = (error: Error) => setErrorText(formatError(error, ACCOUNT_ERRORS));

  const sending = useMutation({
    mutationFn: api.account.requestCode,
    onError: showError,
    onSettled(_result, error, email) {
      // During the resend cooldown, the code that was sent earlier is still valid.
      if (error && !hasErrorCode(error, 'resend_too_soon')) return;
      setCodeRequest({ email, sentAtMs: Date.now() });
      setCode('');
    },
  });

  const verification = useMutation({
    mutationFn: api.account.verifyCode,
    onSuccess: session.startSession,
    onError(error) {
      showError(error);
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });

  const isBusy = sending.isPending || verification.isPending;

  function sendCode() {
    const email = emailSchema.safeParse(emailText).data;
    setErrorText(email ? undefined : ACCOUNT_ERRORS.email);
    if (email && !isBusy) sending.mutate(email);
  }

  function verifyCode(enteredCode: string) {
    const isComplete = enteredCode.length === CODE_LENGTH;
    setErrorText(isComplete ? undefined : ACCOUNT_ERRORS.code);
    if (isComplete && codeRequest && !isBusy) {
      verification.mutate({ email: codeRequest.email, code: enteredCode });
    }
  }

  function changeCode(text: string) {
    const newCode = extractCode(text, code);
    if (newCode === code) return;
    setCode(newCode);
    setErrorText(undefined);
    if (newCode.length === CODE_LENGTH) verifyCode(newCode);
  }

  function editEmail() {
    setCodeRequest(null);
    setErrorText(undefined);
  }

  return {
    emailText,
    code,
    codeRequest,
    errorText,
    isBusy,
    setEmailText,
    sendCode,
    changeCode,
    verifyCode,
    editEmail,
  };
}
