import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../utils/theme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that the rows of a virtualized list look like a ListGroup. */
export default function ListCell({ isFirst, isLast, children }: ListCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
