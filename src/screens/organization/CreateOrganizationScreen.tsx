import { createOrganization } from '../../actions/organization/organizationActions';
import { Button } from '../../components';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch } from '../../redux/hooks';
import OrganizationFields, { useOrganizationForm } from './OrganizationFields';
import SetupLayout from './SetupLayout';
import { useFinishSetup } from './useFinishSetup';

const text = TEXT.organization.create;

export default function CreateOrganizationScreen() {
  const dispatch = useAppDispatch();
  const finishSetup = useFinishSetup();
  const { control, formState, handleSubmit } = useOrganizationForm({
    name: '',
    kind: 'agency',
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(
    !!formState.dirtyFields.name,
  );
  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit(async values => {
      await dispatch(createOrganization(values));
      allowLeaving();
      await finishSetup();
    }),
  );
  return (
    <SetupLayout
      title={text.title}
      message={text.message}
      actions={
        <Button
          label={text.submit}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <OrganizationFields control={control} />
      {discardSheet}
    </SetupLayout>
  );
}
