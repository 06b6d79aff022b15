import { RECORD_TABLES } from '../../src/database/tables';
import { createId, deriveId } from '../../src/domain/ids';
import type { Entity } from '../../src/domain/records';
import {
  getParent,
  isSigned,
  readField,
  type AnyRecord,
} from '../../src/domain/syncRules';
import { listMarkers, readText, TEXT_FIELDS, type History } from './History';
import type { SeededRandom } from './SeededRandom';
import type { SimulatedDevice } from './SimulatedDevice';

interface EditContext {
  device: SimulatedDevice;
  history: History;
  random: SeededRandom;
}

type Fields = { id: string } & Record<string, unknown>;

const EDITED_ENTITIES: Entity[] = [
  'patient',
  'appointment',
  'visit',
  'note',
  'note',
  'trip',
];
const MAX_PATIENT_COUNT = 2;

/** In creation order, so that a seed picks the same record whatever its random id. */
async function listRecords({ device, history }: EditContext, entity: Entity) {
  const records = await device.client.database.queryPayloads<Fields>(
    `SELECT payload FROM ${RECORD_TABLES[entity].name}`,
  );
  const order = [...history.markers.values()];
  return records.sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
}

async function listOwnRecords(context: EditContext, entity: Entity) {
  const userId = context.device.account.id;
  return (await listRecords(context, entity)).filter(
    ({ authorId, clinicianId }) =>
      entity === 'appointment' ||
      (authorId ?? clinicianId ?? userId) === userId,
  );
}

/** A new record, whose id another phone of the same user may derive too. Null without a parent. */
async function buildRecord(
  context: EditContext,
  entity: Entity,
): Promise<Fields | null> {
  const { id: userId, orgId } = context.device.account;
  const { random } = context;
  const pickParent = async (
    parentEntity: Entity,
  ): Promise<Fields | undefined> =>
    random.pickItem(await listOwnRecords(context, parentEntity));
  if (entity === 'patient') {
    const isFull =
      (await listRecords(context, entity)).length >= MAX_PATIENT_COUNT;
    const details = {
      firstName: 'Walter',
      lastName: 'Okafor',
      dob: '1948-03-04',
      mrn: null,
      phone: null,
      address: '',
      city: '',
      zip: '',
      lat: null,
      lng: null,
    };
    const scope = {
      ownerId: userId,
      orgId: random.isChosen(0.6) ? orgId : null,
    };
    return isFull ? null : { id: createId(), ...details, ...scope };
  }
  if (entity === 'trip') {
    const id = deriveId(entity, userId, random.pickItem(['first', 'second']));
    return {
      id,
      ownerId: userId,
      visitId: null,
      date: '2026-06-30',
      miles: 5,
      category: 'business',
      reviewReasons: [],
    };
  }
  if (entity === 'appointment') {
    const patient = await pickParent('patient');
    const details = {
      start: '2026-06-30T14:00:00.000Z',
      durationMin: 45,
      status: 'scheduled',
      seriesId: null,
    };
    return patient
      ? {
          id: createId(),
          patientId: patient.id,
          clinicianId: userId,
          ...details,
        }
      : null;
  }
  const parent = await pickParent(entity === 'visit' ? 'appointment' : 'visit');
  if (!parent) {
    return null;
  }
  const id = deriveId(
    entity,
    userId,
    String(parent.appointmentId ?? parent.id),
  );
  return entity === 'visit'
    ? { id, appointmentId: parent.id, clinicianId: userId, phase: 'done' }
    : {
        id,
        visitId: parent.id,
        authorId: userId,
        status: 'draft',
        subjective: 'S',
        objective: 'O',
        assessment: 'A',
        plan: 'P',
      };
}

/** Saves the record with a new marker, on top of the device's current state of it. */
function saveEdit(context: EditContext, entity: Entity, fields: Fields) {
  const { device, history, random } = context;
  const { records } = device.client;
  return records.transact(async transaction => {
    const stored = await records.get(entity, fields.id);
    const textFields = TEXT_FIELDS[entity] ?? [];
    const emptyTexts = Object.fromEntries(textFields.map(name => [name, '']));
    const record: Fields = { ...emptyTexts, ...(stored ?? fields) };
    const field = random.pickItem(textFields);
    record[field] = `${record[field]} ${history.createMarker(
      record.id,
    )}`.trim();
    if (entity === 'note') {
      // An edit of a signed note is an autosave that arrives after the signature.
      const canSign = !(stored && isSigned(stored));
      record.status = canSign && random.isChosen(0.25) ? 'signed' : 'draft';
    }
    if (entity === 'patient' && random.isChosen(0.2)) {
      record.orgId = device.account.orgId;
    }
    if (entity === 'patient' && record.orgId) {
      history.sharedPatientIds.add(record.id);
    }
    const parentId = getParent(entity, record as AnyRecord)?.recordId;
    history.addRecord(
      record.id,
      String(readField(record, 'ownerId')),
      parentId,
    );
    history.addSavedState(entity, record as AnyRecord);
    transaction.save(entity, record as AnyRecord);
  });
}

export async function createChart(context: EditContext): Promise<void> {
  for (const entity of ['patient', 'appointment', 'visit', 'note'] as const) {
    const fields = await buildRecord(context, entity);
    if (fields) {
      await saveEdit(context, entity, fields);
    }
  }
}

export async function editRecord(context: EditContext): Promise<void> {
  const { random } = context;
  const entity = random.pickItem(EDITED_ENTITIES);
  const existing = await listOwnRecords(context, entity);
  const fields =
    existing.length > 0 && random.isChosen(0.8)
      ? random.pickItem(existing)
      : await buildRecord(context, entity);
  if (fields) {
    await saveEdit(context, entity, fields);
  }
}

export function deleteTrip(context: EditContext): Promise<void> {
  return context.device.client.records.transact(async transaction => {
    const trip = context.random.pickItem(await listRecords(context, 'trip'));
    if (trip) {
      for (const marker of listMarkers(readText('trip', trip))) {
        context.history.deletedMarkers.add(marker);
      }
      transaction.remove('trip', trip.id);
    }
  });
}
