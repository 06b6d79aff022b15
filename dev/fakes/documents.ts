import type { DocumentService } from '../../src/services/documents';
import type { FakeEnvironment } from './environment';

export function createFakeDocumentService(_environment: FakeEnvironment) {
  return {} satisfies DocumentService;
}
