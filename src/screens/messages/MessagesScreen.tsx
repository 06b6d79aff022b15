import { ScreenLayout, TabHeader } from '../../components';
import { TEXT } from '../../constant/text';

export default function MessagesScreen() {
  return (
    <ScreenLayout>
      <TabHeader title={TEXT.common.tabs.Messages} />
    </ScreenLayout>
  );
}
