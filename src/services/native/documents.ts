import type { DocumentService } from '../documents';

export function createNativeDocumentService(): DocumentService {
  return {};
}
