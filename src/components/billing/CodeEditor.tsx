import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  addNoteCode,
  removeNoteCode,
} from '../../actions/patients/billingCodeActions';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import {
  CODE_FIELDS,
  type BillingCode,
  type CodeSystem,
} from '../../domain/billingCodes';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { createStyles, MIN_TOUCH_SIZE, radius } from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import FormSheet from '../FormSheet';
import Icon from '../Icon';
import Touchable from '../Touchable';
import CptCodeForm from './CptCodeForm';
import IcdCodeChooser from './IcdCodeChooser';

interface CodeEditorProps {
  noteId: string;
  system: CodeSystem;
  codes: string[];
}

export default function CodeEditor({ noteId, system, codes }: CodeEditorProps) {
  const styles = useStyles();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const addLabel = TEXT.billing.formatAdd(TEXT.billing.systems[system]);
  const Chooser = system === 'icd' ? IcdCodeChooser : CptCodeForm;

  function closeSheet() {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  const [addCode] = useAsyncAction(async (code: BillingCode) => {
    await addNoteCode(session, noteId, system, code);
    closeSheet();
  });
  const [removeCode] = useAsyncAction((code: string) =>
    removeNoteCode(session, noteId, system, code),
  );

  return (
    <ButtonRow>
      {codes.map(code => (
        <Touchable
          key={code}
          aria-label={TEXT.billing.formatRemove(code)}
          onPress={() => removeCode(code)}
          style={styles.chip}
        >
          <AppText variant="label" color="primary">
            {code}
          </AppText>
          <Icon source={X} color="primary" size={16} />
        </Touchable>
      ))}
      {codes.length < LIMITS.Note[CODE_FIELDS[system]].maxItems && (
        <Button
          label={TEXT.billing.add}
          accessibilityLabel={addLabel}
          icon={Plus}
          variant="outline"
          size="small"
          onPress={() => setIsOpen(true)}
        />
      )}
      <FormSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={addLabel}
        isFullHeight={system === 'icd'}
      >
        <Chooser onChoose={addCode} />
      </FormSheet>
    </ButtonRow>
  );
}

const useStyles = createStyles(colors => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
}));
