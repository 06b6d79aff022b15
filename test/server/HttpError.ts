import type { Schemas } from '../../src/domain/records';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields: Schemas['FieldError'][] = [],
  ) {
    super(`status=${status} code=${code}`);
  }

  get body(): Schemas['ErrorResponse'] {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}
