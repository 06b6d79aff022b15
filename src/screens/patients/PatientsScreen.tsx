import { ScreenLayout, TabHeader } from '../../components';
import { TEXT } from '../../constant/text';

export default function PatientsScreen() {
  return (
    <ScreenLayout>
      <TabHeader title={TEXT.common.tabs.Patients} />
    </ScreenLayout>
  );
}
