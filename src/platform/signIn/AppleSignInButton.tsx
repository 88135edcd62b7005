import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import type { SystemSignInButtonProps } from './types';

const BUTTON_STYLES = {
  light: AppleAuthenticationButtonStyle.BLACK,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

export function AppleSignInButton({
  colorScheme,
  height,
  onPress,
}: SystemSignInButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={BUTTON_STYLES[colorScheme]}
      cornerRadius={height / 2}
      onPress={onPress}
      style={{ height }}
    />
  );
}
