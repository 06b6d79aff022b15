import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEXT } from '../../constant/text';
import type { Section } from '../../domain/notes/note';
import { useServices } from '../../hooks/useServices';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../utils/theme';
import AppText from '../AppText';
import Icon, { type IconSource } from '../Icon';
import { showToast } from '../Toast';
import Touchable from '../Touchable';

export function SectionLetter({ section }: { section: Section }) {
  return (
    <View aria-hidden style={useStyles().tile}>
      <AppText
        variant="captionSmall"
        color="phaseDocumenting"
        weight="bold"
        maxFontSizeMultiplier={1}
      >
        {TEXT.notes.sections[section][0]}
      </AppText>
    </View>
  );
}

interface SectionActionProps {
  icon: IconSource;
  label: string;
  onPress(): void;
}

export function SectionAction({ icon, label, onPress }: SectionActionProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().action}>
      <Icon source={icon} size={17} />
    </Touchable>
  );
}

interface SectionHeadingProps {
  section: Section;
  /** The heading has a Copy button when this is not empty. */
  copiedText?: string;
  children?: ReactNode;
}

export default function SectionHeading({
  section,
  copiedText,
  children,
}: SectionHeadingProps) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const name = TEXT.notes.sections[section];
  return (
    <View style={styles.heading}>
      <SectionLetter section={section} />
      <AppText role="heading" variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      {copiedText ? (
        <SectionAction
          icon={Copy}
          label={TEXT.notes.formatCopy(name)}
          onPress={() => {
            clipboard.writeText(copiedText);
            showToast({ message: TEXT.notes.formatCopied(name) });
          }}
        />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  tile: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.phaseDocumentingTint,
  },
  name: { flex: 1, marginLeft: spacing.sm },
  action: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
