import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { Banner, HelpText } from '../../../components';
import { TEXT } from '../../../constant/text';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSession';
import ChoiceRow from '../ChoiceRow';
import { useUpdateSettings } from '../useUpdateSettings';

const text = TEXT.security.lock;

const OPTIONS = [1, 5, 15, 30].map(value => ({
  value,
  label: text.formatTimeout(value),
}));

function useHasPasscode(): boolean {
  const { appState, biometrics, crashReporter } = useServices();
  const [hasPasscode, setHasPasscode] = useState(true);
  useEffect(() => {
    const checkPasscode = () =>
      biometrics.hasPasscode().then(setHasPasscode, crashReporter.report);
    checkPasscode();
    return appState.subscribe(checkPasscode);
  }, [appState, biometrics, crashReporter]);
  return hasPasscode;
}

export default function AppLockRow() {
  const timeoutMinutes = useSetting('lockTimeoutMinutes');
  const changeSettings = useUpdateSettings();
  const hasPasscode = useHasPasscode();
  return (
    <ChoiceRow
      title={text.rowTitle}
      icon={Lock}
      tone="primary"
      valueLabel={hasPasscode ? text.formatValue(timeoutMinutes) : text.off}
      sheetSubtitle={text.sheetSubtitle}
      options={OPTIONS}
      value={timeoutMinutes}
      onChange={lockTimeoutMinutes => changeSettings({ lockTimeoutMinutes })}
    >
      {hasPasscode ? (
        <HelpText>{text.help}</HelpText>
      ) : (
        <Banner tone="warning" icon={TriangleAlert} {...text.noPasscode} />
      )}
    </ChoiceRow>
  );
}
