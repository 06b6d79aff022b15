import { ScreenLayout, TabHeader } from '../../components';
import { TEXT } from '../../constant/text';

export default function SettingsScreen() {
  return (
    <ScreenLayout>
      <TabHeader title={TEXT.common.tabs.Settings} />
    </ScreenLayout>
  );
}
