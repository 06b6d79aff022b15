import { zodResolver } from '@hookform/resolvers/zod';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { LIMITS } from '../../api/generated/limits';
import {
  Field,
  FormTextField,
  ListGroup,
  SelectionRow,
  type IconSource,
} from '../../components';
import { TEXT } from '../../constant/text';
import type { Organization } from '../../domain/records';
import { useAppForm } from '../../hooks/useAppForm';
import { spacing } from '../../utils/theme';

const text = TEXT.organization.form;
const { maxLength } = LIMITS.OrganizationCreate.name;

const KIND_ICONS: Record<Organization['kind'], IconSource> = {
  agency: House,
  clinic: Hospital,
  staffing: Briefcase,
  practice: BriefcaseMedical,
};
const KINDS = Object.keys(KIND_ICONS) as Organization['kind'][];

const schema = z.object({
  name: z
    .string()
    .trim()
    .min(1, text.nameRequired)
    .max(maxLength, TEXT.common.errors.formatTooLong(maxLength)),
  kind: z.enum(KINDS),
});

type OrganizationValues = z.infer<typeof schema>;

export function useOrganizationForm({ name, kind }: OrganizationValues) {
  return useAppForm<OrganizationValues>({
    resolver: zodResolver(schema),
    defaultValues: { name, kind },
  });
}

export default function OrganizationFields({
  control,
}: {
  control: Control<OrganizationValues>;
}) {
  const { field } = useController({ control, name: 'kind' });
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label={text.name}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <Field label={text.kind}>
        <View role="radiogroup" aria-label={text.kind}>
          <ListGroup>
            {KINDS.map(kind => (
              <SelectionRow
                key={kind}
                kind="radio"
                icon={KIND_ICONS[kind]}
                tone="primary"
                title={TEXT.organization.kinds[kind]}
                isSelected={field.value === kind}
                onChange={() => field.onChange(kind)}
                style={styles.kind}
              />
            ))}
          </ListGroup>
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  kind: { minHeight: 58 },
});
