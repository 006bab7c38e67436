import type { AxiosInstance } from 'axios';
import type { Schemas } from './api-types';

export async function requestCode(
  httpClient: AxiosInstance,
  request: Schemas['RequestCodeRequest'],
): Promise<void> {
  await httpClient.post('/auth/request-code', request);
}

export async function verifyCode(
  httpClient: AxiosInstance,
  request: Schemas['VerifyCodeRequest'],
): Promise<Schemas['Tokens']> {
  return (await httpClient.post<Schemas['Tokens']>('/auth/verify', request))
    .data;
}

export async function refreshTokens(
  httpClient: AxiosInstance,
  request: Schemas['RefreshTokenRequest'],
): Promise<Schemas['Tokens']> {
  return (await httpClient.post<Schemas['Tokens']>('/auth/refresh', request))
    .data;
}

export async function revokeSession(
  httpClient: AxiosInstance,
  request: Schemas['RefreshTokenRequest'],
): Promise<void> {
  await httpClient.post('/auth/sign-out', request);
}
