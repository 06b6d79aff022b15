import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '../../../components';
import { TEXT } from '../../../constant/text';
import { toLocalDate } from '../../../domain/dates';
import { formatPatientName } from '../../../domain/names';
import {
  listLateRows,
  type OptimizePreview,
} from '../../../domain/optimizePreview';
import { formatDuration } from '../../../utils/format';

interface PreviewWarningsProps {
  preview: OptimizePreview;
  date: string;
}

export default function PreviewWarnings({
  preview: { proposed },
  date,
}: PreviewWarningsProps) {
  const text = TEXT.schedule.optimize;
  const lateWarnings = listLateRows(proposed).map(({ stop, lateSeconds }) => ({
    title: text.formatLate(
      formatPatientName(stop.patient),
      formatDuration(lateSeconds),
    ),
    message: text.lateMessage,
  }));
  const unlocatedWarnings = proposed.rows.flatMap((row, index) => {
    const name = formatPatientName(row.stop.patient);
    const isLast = proposed.rows.slice(index).every(next => next.isUnlocated);
    const title = isLast
      ? text.formatPlacedLast(name)
      : text.formatOffRoute(name);
    return row.isUnlocated ? { title, message: text.unlocated } : [];
  });
  const warnings = [...lateWarnings, ...unlocatedWarnings];
  if (proposed.rows.some(row => toLocalDate(row.start) !== date)) {
    warnings.push(text.pastMidnight);
  }
  return warnings.map((warning, index) => (
    <Banner key={index} tone="warning" icon={TriangleAlert} {...warning} />
  ));
}
