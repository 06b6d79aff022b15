import { TEXT } from '../../constant/text';
import { listMembers } from '../../database/memberRepository';
import { addDays, toInstant } from '../../domain/dates';
import { formatPatientName } from '../../domain/names';
import type { Schemas } from '../../domain/records';
import type { Session } from '../../session/openSession';
import { formatCsv } from '../../utils/csv';

const MAX_EXPORT_ENTRY_COUNT = 100_000;

export type AuditRow = Schemas['AuditEntry'] & {
  actorName: string;
  description: string;
  patientName: string;
};

export interface AuditRowPage {
  rows: AuditRow[];
  nextBefore: number | null;
}

function describeEntry({ action, entity }: Schemas['AuditEntry']): string {
  const { actions, records, otherRecord } = TEXT.audit;
  return action.startsWith('record_')
    ? `${actions[action]} ${records[entity ?? ''] ?? otherRecord}`
    : actions[action];
}

/** The log holds ids only; patient names come from this phone's copy of the caseload. */
async function describePage(
  { database, getState, records }: Session,
  { entries, nextBefore }: Schemas['AuditPage'],
): Promise<AuditRowPage> {
  const namesById = new Map<string | null, string>();
  for (const id of new Set(entries.map(entry => entry.patientId))) {
    const patient = id ? await records.get('patient', id) : null;
    namesById.set(id, patient ? formatPatientName(patient) : '');
  }
  // A member's record keeps the name of a deleted account.
  const members = await listMembers(
    database,
    getState().auth.user?.orgId ?? null,
  );
  const memberNames = new Map(
    members.map(member => [member.userId, member.displayName]),
  );
  const rows = entries.map(entry => ({
    ...entry,
    actorName:
      entry.actorName ??
      (memberNames.get(entry.actorId) || TEXT.audit.deletedAccount),
    description: describeEntry(entry),
    patientName: namesById.get(entry.patientId) ?? '',
  }));
  return { rows, nextBefore };
}

export async function loadAuditPage(
  session: Session,
  before?: number,
): Promise<AuditRowPage> {
  return describePage(
    session,
    await session.api.get('/audit', { query: { before } }),
  );
}

/** Both dates are inclusive. Returns false, and shares nothing, past MAX_EXPORT_ENTRY_COUNT. */
export async function exportAuditLog(
  session: Session,
  startDate: string,
  endDate: string,
): Promise<boolean> {
  const period = {
    start: toInstant(startDate),
    end: toInstant(addDays(endDate, 1)),
  };
  const lines = [TEXT.audit.columns];
  let before: number | null = null;
  do {
    if (lines.length > MAX_EXPORT_ENTRY_COUNT) {
      return false;
    }
    const page: AuditRowPage = await describePage(
      session,
      await session.api.post('/audit/export', { body: { ...period, before } }),
    );
    page.rows.forEach(row =>
      lines.push([
        row.occurredAt,
        row.actorName,
        row.description,
        row.patientName,
        row.actorId,
        row.recordId ?? '',
      ]),
    );
    before = page.nextBefore;
  } while (before !== null);
  await session.services.share.shareFile({
    fileName: `audit-log-${startDate}-to-${endDate}.csv`,
    mime: 'text/csv',
    content: formatCsv(lines),
  });
  return true;
}
