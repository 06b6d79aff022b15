import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { ActionBar, AppText, Button, Icon, Touchable } from '..';
import { TEXT } from '../../constant/text';
import { getNextPhase, type TimedPhase } from '../../domain/phases';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
} from '../../utils/theme';
import DoubleTapGuard from './DoubleTapGuard';
import { PHASE_APPEARANCES } from './phaseAppearances';

interface VisitActionBarProps {
  phase: TimedPhase;
  isNoteSigned: boolean;
  onOpenNote(): void;
  onAdvance(): void;
}

export default function VisitActionBar({
  phase,
  isNoteSigned,
  onOpenNote,
  onAdvance,
}: VisitActionBarProps) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isShortScreen = useIsShortScreen();
  return (
    <ActionBar>
      <View style={styles.row}>
        <Touchable onPress={onOpenNote} style={styles.record}>
          <Icon
            source={isNoteSigned ? FileText : Mic}
            color="phaseDocumenting"
            size={24}
          />
          <AppText
            variant="captionSmall"
            color="phaseDocumenting"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {isNoteSigned ? TEXT.visit.openNote : TEXT.visit.record}
          </AppText>
        </Touchable>
        <View style={styles.advance}>
          <DoubleTapGuard contentKey={phase}>
            <Button
              size={isShortScreen ? 'regular' : 'large'}
              icon={
                isNarrowScreen
                  ? undefined
                  : PHASE_APPEARANCES[getNextPhase(phase)].icon
              }
              label={TEXT.visit.advance[phase]}
              onPress={onAdvance}
            />
          </DoubleTapGuard>
        </View>
      </View>
    </ActionBar>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  record: {
    flexBasis: '23%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.xl,
    backgroundColor: colors.phaseDocumentingTint,
  },
  advance: { flex: 1 },
}));
