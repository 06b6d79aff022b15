import type { ReplacedEdit } from '../../domain/records';
import type { RecordTable } from './RecordTable';

export const REPLACED_EDIT_TABLE: RecordTable<ReplacedEdit> = {
  name: 'replaced_edits',
  columns: {
    source_scope_id: edit => edit.scopeId,
    replaced_at: edit => edit.updatedAt,
  },
};
