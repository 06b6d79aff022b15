import openApi from '../../server/openapi.json';
import type { Entity } from '../../src/domain/records';
import { HttpError } from './HttpError';

export type Payload = Record<string, unknown>;

export interface EntityRule {
  ownerField?: string;
  isOwnerOnly?: boolean;
  isDeletable?: boolean;
  serverFields?: string[];
}

interface FieldSchema {
  anyOf?: FieldSchema[];
  type?: string;
  format?: string;
  default?: unknown;
  enum?: unknown[];
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

const SIGNER_FIELDS = ['signerName', 'signerCredentials'];

/** The entities that push accepts. */
export const ENTITY_RULES: Partial<Record<string, EntityRule>> = {
  patient: { ownerField: 'ownerId' },
  appointment: { ownerField: 'clinicianId' },
  visit: { ownerField: 'clinicianId', isOwnerOnly: true, isDeletable: true },
  note: {
    ownerField: 'authorId',
    isOwnerOnly: true,
    serverFields: SIGNER_FIELDS,
  },
  addendum: {
    ownerField: 'authorId',
    isOwnerOnly: true,
    isDeletable: true,
    serverFields: [...SIGNER_FIELDS, 'source'],
  },
  document: {
    ownerField: 'ownerId',
    isDeletable: true,
    serverFields: ['storageId'],
  },
  trip: { ownerField: 'ownerId', isDeletable: true },
  mileageRate: { isDeletable: true },
  threadRead: {},
  replacedEdit: { isDeletable: true },
};

function getFieldSchemas(entity: Entity): Record<string, FieldSchema> {
  const { schemas } = openApi.components;
  const name = schemas.EntityPayloads.properties[entity].$ref.split('/').pop();
  return (schemas[name as keyof typeof schemas] as { properties: {} })
    .properties;
}

function findViolation(value: unknown, field: FieldSchema): string | null {
  const rule = field.anyOf?.[0] ?? field;
  if (value === undefined || value === null) {
    return field.anyOf ? null : 'missing';
  }
  if (rule.enum && !rule.enum.includes(value)) {
    return 'literal_error';
  }
  if (typeof value === 'string' && value.length < (rule.minLength ?? 0)) {
    return 'string_too_short';
  }
  if (
    typeof value === 'string' &&
    value.length > (rule.maxLength ?? Infinity)
  ) {
    return 'string_too_long';
  }
  if (typeof value === 'number' && value < (rule.minimum ?? -Infinity)) {
    return 'greater_than_equal';
  }
  if (typeof value === 'number' && value > (rule.maximum ?? Infinity)) {
    return 'less_than_equal';
  }
  return null;
}

/** Applies the defaults and limits of the OpenAPI document, and drops unknown fields. */
export function validatePayload(entity: Entity, payload: Payload): Payload {
  const validated: Payload = {};
  const errors = [];
  for (const [field, schema] of Object.entries(getFieldSchemas(entity))) {
    const value = payload[field] ?? schema.default ?? null;
    const code = findViolation(value, schema);
    const isInstant = (schema.anyOf?.[0] ?? schema).format === 'date-time';
    validated[field] =
      isInstant && value ? new Date(String(value)).toISOString() : value;
    if (code) {
      errors.push({ field, code });
    }
  }
  if (errors.length > 0) {
    throw new HttpError(422, 'invalid_input', errors);
  }
  return validated;
}
