/** @typedef {import('./schema').components['schemas']} Schemas */

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  /**
   * @param {{ status: number, data?: Partial<Schemas['Problem']>, headers?: Record<string, string> }} [response]
   */
  constructor({ status, data, headers } = { status: 0 }) {
    super(data?.detail ?? `request failed with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code =
      data?.code ?? (status === 0 ? 'network_error' : 'internal_error');
    this.fields = data?.fields ?? {};
    this.params = data?.params ?? {};
    this.retryAfterSeconds = Number(headers?.['retry-after'] ?? 0);
  }

  /** True when repeating the same request can succeed. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

/** Converts a failed response of `fetch`. A proxy's error page has no problem document. */
export async function readApiError(response) {
  return new ApiError({
    status: response.status,
    data: await response.json().catch(() => undefined),
    headers: { 'retry-after': response.headers.get('Retry-After') },
  });
}
