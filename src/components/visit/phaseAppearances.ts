import Car from 'lucide-react-native/icons/car';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { IconSource } from '..';
import type { Phase } from '../../domain/phases';
import type { Tone } from '../../utils/theme';

export const PHASE_APPEARANCES: Record<
  Phase,
  { icon: IconSource; tone: Tone }
> = {
  traveling: { icon: Car, tone: 'info' },
  on_site: { icon: House, tone: 'onSite' },
  documenting: { icon: NotebookPen, tone: 'documenting' },
  done: { icon: CircleCheck, tone: 'success' },
};
