import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import {
  listDevices,
  revokeDevice,
} from '../../../actions/account/accountActions';
import {
  Badge,
  ConfirmSheet,
  HelpText,
  LinkButton,
  ListGroup,
  ListRow,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
  showToast,
} from '../../../components';
import ServerQueryView from '../../../components/ServerQueryView';
import { TEXT } from '../../../constant/text';
import type { Schemas } from '../../../domain/records';
import { useRenderTime } from '../../../hooks/useCurrentTime';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import { formatRelativeDate } from '../../../utils/format';

type Device = Schemas['Device'];

const text = TEXT.security.devices;

function DeviceRow({ device, onRemove }: { device: Device; onRemove(): void }) {
  const currentTimeMs = useRenderTime();
  const name = device.name || text.unnamed;
  const details = [
    text.formatSignIn(formatRelativeDate(device.signedInAt, currentTimeMs)),
    !device.isCurrent &&
      text.formatActivity(
        formatRelativeDate(device.lastActiveAt, currentTimeMs),
      ),
    device.isExpired && text.expired,
  ];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join('\n')}
      icon={Smartphone}
      tone={device.isCurrent ? 'success' : 'primary'}
      trailing={
        device.isCurrent ? (
          <Badge label={text.current} tone="success" />
        ) : (
          <LinkButton
            label={text.remove}
            accessibilityLabel={text.formatRemoveLabel(name)}
            color="danger"
            onPress={onRemove}
          />
        )
      }
    />
  );
}

export default function DevicesScreen() {
  const session = useSession();
  const query = useServerQuery(listDevices);
  const [selectedDevice, setSelectedDevice] = useState<Device>();

  async function removeSelectedDevice() {
    if (selectedDevice) {
      await revokeDevice(session, selectedDevice.id);
      query.reload();
      showToast({ message: text.removed });
    }
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={text.title} />
      <ServerQueryView query={query}>
        {devices => (
          <ScreenScroll>
            <ListGroup>
              {devices.map(device => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  onRemove={() => setSelectedDevice(device)}
                />
              ))}
            </ListGroup>
            <HelpText>{text.help}</HelpText>
          </ScreenScroll>
        )}
      </ServerQueryView>
      <ConfirmSheet
        isOpen={!!selectedDevice}
        onClose={() => setSelectedDevice(undefined)}
        icon={Smartphone}
        title={text.formatRemoveTitle(selectedDevice?.name || text.unnamed)}
        message={text.removeMessage}
        confirmLabel={text.removeConfirm}
        onConfirm={removeSelectedDevice}
      />
    </ScreenLayout>
  );
}
