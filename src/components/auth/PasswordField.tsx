import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { TEXT } from '../../constant/text';
import { spacing } from '../../utils/theme';
import FormTextField from '../FormTextField';
import IconButton from '../IconButton';

export default function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, Values>>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={KeyRound}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={
              isVisible ? TEXT.auth.password.hide : TEXT.auth.password.show
            }
            variant="plain"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -spacing.md } });
