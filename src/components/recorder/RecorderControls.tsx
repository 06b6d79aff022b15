import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import type { Dictation, DictationState } from '../../actions/notes/Dictation';
import { TEXT } from '../../constant/text';
import { MAX_RECORDING_SEC } from '../../domain/notes/note';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServices } from '../../hooks/useServices';
import { formatTimer } from '../../utils/format';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
} from '../../utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Circle from '../Circle';
import Icon from '../Icon';
import Pulse from '../Pulse';
import { useToastAvoidance } from '../toastOffset';
import LevelMeter from './LevelMeter';

const LIMIT_LABEL = `${MAX_RECORDING_SEC / 60}:00`;

interface RecorderControlsProps {
  dictation: Dictation;
  state: Exclude<DictationState, { status: 'blocked' }>;
  isStopping: boolean;
  onStop(): void;
}

function RecordingTimer({ dictation }: { dictation: Dictation }) {
  // getRecordedSec reads the clock.
  'use no memo';
  useCurrentTime(500);
  const recordedSec = dictation.getRecordedSec();
  return (
    <AppText
      role="timer"
      variant="title"
      isTabular
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {recordedSec < MAX_RECORDING_SEC ? formatTimer(recordedSec) : LIMIT_LABEL}
      <AppText
        variant="subhead"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {TEXT.recorder.formatLimit(LIMIT_LABEL)}
      </AppText>
    </AppText>
  );
}

export default function RecorderControls({
  dictation,
  state,
  isStopping,
  onStop,
}: RecorderControlsProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const isShortScreen = useIsShortScreen();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const onLayout = useToastAvoidance();
  const isRecording = state.status === 'recording';
  const isPaused = state.status === 'paused';
  const buttonSize = isShortScreen ? 'regular' : 'large';

  function runWithHaptic(action: () => unknown) {
    haptics.trigger('impactMedium');
    action();
  }

  return (
    <View style={[styles.panel, { paddingBottom }]} onLayout={onLayout}>
      <View style={styles.statusRow}>
        {isRecording && (
          <Pulse>
            <Circle size={10} color="danger" />
          </Pulse>
        )}
        {isPaused && <Icon source={Pause} size={14} isFilled />}
        <AppText
          variant="label"
          color={isRecording ? 'danger' : 'textSecondary'}
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.status}
        >
          {TEXT.recorder.statuses[state.status]}
        </AppText>
        <RecordingTimer dictation={dictation} />
      </View>
      <LevelMeter
        dictation={dictation}
        isRecording={isRecording}
        height={isShortScreen ? 28 : 60}
      />
      <ButtonRow>
        <Button
          label={isPaused ? TEXT.recorder.resume : TEXT.recorder.pause}
          icon={isPaused ? Mic : Pause}
          isIconFilled={!isPaused}
          variant="secondary"
          size={buttonSize}
          isFlexible
          isDisabled={
            isStopping || (isPaused && state.reason === 'limit_reached')
          }
          onPress={() =>
            runWithHaptic(() =>
              isPaused ? dictation.start() : dictation.pause(),
            )
          }
        />
        <Button
          label={TEXT.recorder.stop}
          icon={Square}
          isIconFilled
          size={buttonSize}
          isFlexible
          isLoading={isStopping}
          onPress={() => runWithHaptic(onStop)}
          style={styles.stop}
        />
      </ButtonRow>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {isRecording && !state.isOnDevice
          ? TEXT.recorder.networkHint
          : TEXT.recorder.stopHint}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
  },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  status: { flex: 1 },
  stop: { flexGrow: 4 },
}));
