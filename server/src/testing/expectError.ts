import { API_ERROR_STATUSES, type ApiErrorCode } from '@mastrino/core';
import type { TestResponse } from './TestClient';

export function expectError(response: TestResponse, code: ApiErrorCode, messagePart = ''): void {
  expect({ status: response.status, body: response.body }).toEqual({
    status: API_ERROR_STATUSES[code],
    body: { code, message: expect.stringContaining(messagePart) },
  });
}
