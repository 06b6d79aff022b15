import { useTheme } from '../../utils/theme';
import AppText from '../AppText';

/** Marks a span inside an AppText. */
export default function Highlight({ children }: { children: string }) {
  const { colors } = useTheme();
  return (
    <AppText weight="semibold" style={{ backgroundColor: colors.highlight }}>
      {children}
    </AppText>
  );
}
