import Users from 'lucide-react-native/icons/users';
import { ListGroup, SelectionRow } from '../../components';
import { TEXT } from '../../constant/text';
import { useOrganizationName } from './useOrganizationName';

interface SharingSwitchProps {
  isShared: boolean;
  onChange(isShared: boolean): void;
}

export default function SharingSwitch({
  isShared,
  onChange,
}: SharingSwitchProps) {
  const text = TEXT.patients.form;
  return (
    <ListGroup>
      <SelectionRow
        kind="switch"
        icon={Users}
        tone="primary"
        title={text.formatShare(useOrganizationName())}
        subtitle={isShared ? text.shared : text.private}
        isSelected={isShared}
        onChange={onChange}
      />
    </ListGroup>
  );
}
