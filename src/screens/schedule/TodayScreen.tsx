import { ScreenLayout, TabHeader } from '../../components';
import { TEXT } from '../../constant/text';

export default function TodayScreen() {
  return (
    <ScreenLayout>
      <TabHeader title={TEXT.common.tabs.Today} />
    </ScreenLayout>
  );
}
