import { profileSchema, sessionSchema, type Credentials } from '../../../domain/account';
import type { HttpClient } from './httpClient';

export function createAccountApi(http: HttpClient) {
  return {
    requestCode: (email: string) =>
      http.requestStatus(204, { method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (credentials: Credentials) =>
      http.requestJson(sessionSchema, { method: 'POST', url: '/auth/verify', data: credentials }),
    signOut: () => http.requestStatus(204, { method: 'POST', url: '/auth/sign-out' }),
    fetchProfile: () => http.requestJson(profileSchema, { url: '/account' }),
    deleteAccount: () => http.requestStatus(204, { method: 'DELETE', url: '/account' }),
  };
}
