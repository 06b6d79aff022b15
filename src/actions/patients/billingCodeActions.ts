import {
  buildRecentCodeStatement,
  RECENT_CODE_TABLE,
} from '../../database/recentCodeRepository';
import type { Transaction } from '../../database/RecordStore';
import {
  CODE_FIELDS,
  type BillingCode,
  type CodeSystem,
} from '../../domain/billingCodes';
import type { SessionContext } from '../../session/types';

const SEARCH_TIMEOUT_MS = 10_000;

export async function searchIcdCodes(
  { api }: SessionContext,
  text: string,
): Promise<BillingCode[]> {
  const { codes } = await api.post('/codes/icd10/search', {
    body: { text },
    timeoutMs: SEARCH_TIMEOUT_MS,
  });
  return codes;
}

function changeNoteCodes(
  { records }: SessionContext,
  noteId: string,
  system: CodeSystem,
  change: (codes: string[], transaction: Transaction) => string[],
): Promise<void> {
  return records.transact(async transaction => {
    const note = await records.get('note', noteId);
    if (!note || note.status === 'signed') {
      throw new Error(`noteId=${noteId} is absent or signed`);
    }
    const field = CODE_FIELDS[system];
    const codes = change(note[field] ?? [], transaction);
    transaction.save('note', { ...note, [field]: codes });
  });
}

export function addNoteCode(
  session: SessionContext,
  noteId: string,
  system: CodeSystem,
  billingCode: BillingCode,
): Promise<void> {
  return changeNoteCodes(session, noteId, system, (codes, transaction) => {
    transaction.execute(
      RECENT_CODE_TABLE,
      buildRecentCodeStatement(system, billingCode),
    );
    return [...new Set([...codes, billingCode.code])];
  });
}

export function removeNoteCode(
  session: SessionContext,
  noteId: string,
  system: CodeSystem,
  removedCode: string,
): Promise<void> {
  return changeNoteCodes(session, noteId, system, codes =>
    codes.filter(code => code !== removedCode),
  );
}
