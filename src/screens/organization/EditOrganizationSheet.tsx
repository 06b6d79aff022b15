import { updateOrganization } from '../../actions/organization/organizationActions';
import { Button, FormSheet, useSheetDiscardGuard } from '../../components';
import { TEXT } from '../../constant/text';
import type { Organization } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import OrganizationFields, { useOrganizationForm } from './OrganizationFields';
import { showOrganizationError } from './showOrganizationError';

const text = TEXT.organization.form;

interface EditFormProps {
  organization: Organization;
  onClose(): void;
}

function EditForm({ organization, onClose }: EditFormProps) {
  const session = useSession();
  const { control, formState, handleSubmit } =
    useOrganizationForm(organization);
  useSheetDiscardGuard(formState.isDirty);
  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit(async values => {
      await updateOrganization(session, values);
      onClose();
    }),
    showOrganizationError,
  );
  return (
    <>
      <OrganizationFields control={control} />
      <Button label={text.save} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

export default function EditOrganizationSheet({
  isOpen,
  ...formProps
}: EditFormProps & { isOpen: boolean }) {
  return (
    <FormSheet isOpen={isOpen} onClose={formProps.onClose} title={text.edit}>
      <EditForm {...formProps} />
    </FormSheet>
  );
}
