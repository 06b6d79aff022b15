import { zodResolver } from '@hookform/resolvers/zod';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Speech from 'lucide-react-native/icons/speech';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import type { Discipline } from '../../domain/records';
import { useAppForm } from '../../hooks/useAppForm';
import { spacing, type Tone } from '../../utils/theme';
import {
  Field,
  FieldMessage,
  FormTextField,
  OptionCard,
  type IconSource,
} from '..';

const text = TEXT.auth.profile;

const DISCIPLINE_ICONS: Record<Discipline, { icon: IconSource; tone: Tone }> = {
  PT: { icon: Footprints, tone: 'info' },
  OT: { icon: Hand, tone: 'onSite' },
  SLP: { icon: Speech, tone: 'documenting' },
  RN: { icon: Stethoscope, tone: 'danger' },
  SW: { icon: HeartHandshake, tone: 'warning' },
  other: { icon: BriefcaseMedical, tone: 'primary' },
};
const DISCIPLINES = Object.keys(DISCIPLINE_ICONS) as Discipline[];

function buildTextSchema({ maxLength }: { maxLength: number }) {
  return z
    .string()
    .trim()
    .max(maxLength, TEXT.common.errors.formatTooLong(maxLength));
}

const schema = z.object({
  displayName: buildTextSchema(LIMITS.UserUpdate.displayName).min(
    1,
    text.nameRequired,
  ),
  credentials: buildTextSchema(LIMITS.UserUpdate.credentials),
  discipline: z.enum(DISCIPLINES, text.disciplineRequired),
});

type ProfileValues = z.infer<typeof schema>;

export function useProfileForm(defaultValues: Partial<ProfileValues>) {
  return useAppForm<ProfileValues>({
    resolver: zodResolver(schema),
    defaultValues,
  });
}

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
  hasCredentials?: boolean;
}

export default function ProfileFields({
  control,
  hasCredentials = false,
}: ProfileFieldsProps) {
  const { field, fieldState } = useController({ control, name: 'discipline' });
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="displayName"
        label={text.name}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {hasCredentials && (
        <FormTextField
          control={control}
          name="credentials"
          label={text.credentials}
          help={text.credentialsHelp}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      <Field label={text.discipline}>
        {fieldState.error?.message && (
          <FieldMessage message={fieldState.error.message} />
        )}
        <View
          role="radiogroup"
          aria-label={text.discipline}
          style={styles.options}
        >
          {DISCIPLINES.map(discipline => (
            <OptionCard
              key={discipline}
              {...DISCIPLINE_ICONS[discipline]}
              title={TEXT.common.disciplines[discipline]}
              isSelected={field.value === discipline}
              onSelect={() => field.onChange(discipline)}
            />
          ))}
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  options: { gap: spacing.sm },
});
