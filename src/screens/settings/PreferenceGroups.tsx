import House from 'lucide-react-native/icons/house';
import Navigation from 'lucide-react-native/icons/navigation';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { Platform, StyleSheet, View } from 'react-native';
import type { Settings } from '../../actions/settings/settingsSlice';
import {
  IconCircle,
  ListGroup,
  ListRow,
  SectionHeader,
  SegmentedControl,
  SelectionRow,
} from '../../components';
import MileageRateRow from '../../components/mileage/MileageRateRow';
import { TEXT } from '../../constant/text';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../utils/theme';
import ChoiceRow from './ChoiceRow';
import { useUpdateSettings } from './useUpdateSettings';

const text = TEXT.settings;

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map(value => ({
  value,
  label: text.themes[value],
}));
const UNIT_OPTIONS = (['mi', 'km'] as const).map(value => ({
  value,
  label: value,
}));

const isIos = Platform.OS === 'ios';
const NAVIGATION_LABELS = {
  ...text.navigationApps,
  system: text.navigationApps[isIos ? 'apple' : 'google'],
};
const NAVIGATION_APPS: Settings['navigationApp'][] = isIos
  ? ['system', 'google', 'waze']
  : ['system', 'waze'];

export default function PreferenceGroups() {
  const settings = useAppSelector(state => state.settings);
  const changeSettings = useUpdateSettings();
  return (
    <>
      <SectionHeader title={text.sections.preferences} />
      <ListGroup>
        <View>
          <ListRow title={text.appearance} icon={SunMoon} tone="documenting" />
          <SegmentedControl
            label={text.appearance}
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={theme => changeSettings({ theme })}
            style={styles.themes}
          />
        </View>
        <ListRow
          title={text.units}
          icon={Ruler}
          tone="info"
          trailing={
            <SegmentedControl
              label={text.units}
              options={UNIT_OPTIONS}
              value={settings.units}
              onChange={units => changeSettings({ units })}
              style={styles.units}
            />
          }
        />
        <SelectionRow
          kind="switch"
          title={text.billingTools}
          icon={ReceiptText}
          tone="onSite"
          isSelected={settings.billingEnabled}
          onChange={billingEnabled => changeSettings({ billingEnabled })}
        />
      </ListGroup>
      <SectionHeader title={text.sections.driving} />
      <ListGroup>
        <MileageRateRow />
        <ChoiceRow
          title={text.navigationApp}
          icon={Navigation}
          tone="info"
          valueLabel={NAVIGATION_LABELS[settings.navigationApp]}
          sheetSubtitle={text.navigationAppSubtitle}
          options={NAVIGATION_APPS.map(value => ({
            value,
            label: NAVIGATION_LABELS[value],
          }))}
          value={settings.navigationApp}
          onChange={navigationApp => changeSettings({ navigationApp })}
        />
        <SelectionRow
          kind="switch"
          title={text.commute}
          subtitle={text.commuteSubtitle}
          leading={<IconCircle icon={House} tone="warning" size={32} />}
          isSelected={settings.isFirstDriveCommute}
          onChange={isFirstDriveCommute =>
            changeSettings({ isFirstDriveCommute })
          }
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  themes: { marginHorizontal: 14, marginBottom: spacing.md },
  units: { width: 104 },
});
