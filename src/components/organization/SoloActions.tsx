import { ActionBar, Button } from '..';
import { TEXT } from '../../constant/text';
import { useAppNavigation } from '../../navigation/routes';

export default function SoloActions() {
  const navigation = useAppNavigation();
  return (
    <ActionBar isPlain>
      <Button
        label={TEXT.organization.create.title}
        onPress={() => navigation.navigate('CreateOrganization')}
      />
      <Button
        label={TEXT.organization.join.title}
        variant="secondary"
        onPress={() => navigation.navigate('JoinOrganization')}
      />
    </ActionBar>
  );
}
