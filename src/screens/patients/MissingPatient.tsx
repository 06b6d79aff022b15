import UserX from 'lucide-react-native/icons/user-x';
import { EmptyState } from '../../components';
import { TEXT } from '../../constant/text';

export default function MissingPatient() {
  return <EmptyState icon={UserX} {...TEXT.patients.chart.missing} />;
}
