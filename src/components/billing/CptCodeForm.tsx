import { useState } from 'react';
import { TEXT } from '../../constant/text';
import { parseCptCode, type BillingCode } from '../../domain/billingCodes';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Chip from '../Chip';
import Field from '../Field';
import { useSheetDiscardGuard } from '../FormSheet';
import TextField from '../TextField';
import { useRecentCodes } from './useRecentCodes';

const MAX_RECENT_CHIP_COUNT = 9;

interface CptCodeFormProps {
  onChoose(code: BillingCode): void;
}

export default function CptCodeForm({ onChoose }: CptCodeFormProps) {
  const text = TEXT.billing.cpt;
  const [typedText, setTypedText] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const recentCodes = useRecentCodes('cpt').slice(0, MAX_RECENT_CHIP_COUNT);
  const code = parseCptCode(typedText);
  useSheetDiscardGuard(typedText !== '');

  function submitCode() {
    if (code) {
      onChoose({ code, description: '' });
    } else {
      setIsRefused(true);
    }
  }

  return (
    <>
      <TextField
        label={text.label}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitCode}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        help={text.help}
        error={isRefused && !code ? text.invalid : undefined}
      />
      {recentCodes.length > 0 && (
        <Field label={TEXT.billing.recent}>
          <ButtonRow>
            {recentCodes.map(recent => (
              <Chip
                key={recent.code}
                role="button"
                label={recent.code}
                onPress={() => onChoose(recent)}
              />
            ))}
          </ButtonRow>
        </Field>
      )}
      <Button label={text.submit} onPress={submitCode} />
    </>
  );
}
