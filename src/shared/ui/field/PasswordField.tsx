import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';
import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../IconButton';

type PasswordFieldProps = Omit<TextFieldProps, 'secureTextEntry' | 'trailing' | 'isMono'>;

export function PasswordField(props: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  // The password must be masked when the app returns to the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setIsRevealed(false));
    return () => subscription.remove();
  }, []);

  return (
    <TextField
      {...props}
      isMono
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.field.hidePassword' : 'common.field.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
