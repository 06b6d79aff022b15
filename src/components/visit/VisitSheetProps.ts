import type { Visit } from '../../domain/records';

export interface VisitSheetProps {
  visit: Visit;
  isOpen: boolean;
  onClose(): void;
}
