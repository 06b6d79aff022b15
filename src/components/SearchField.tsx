import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { TEXT } from '../constant/text';
import { createStyles, spacing } from '../utils/theme';
import AppTextInput from './AppTextInput';
import { useFieldStyles } from './Field';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  autoFocus?: boolean;
}

export default function SearchField(props: SearchFieldProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}
    >
      <Icon source={Search} />
      <AppTextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          label={TEXT.common.clearSearch}
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  box: { minHeight: 48, paddingRight: spacing.xs, borderColor: colors.border },
  input: { flex: 1, minHeight: 46 },
}));
