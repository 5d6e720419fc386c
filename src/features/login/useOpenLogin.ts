import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { Keyboard } from 'react-native';

import { type LoginTarget, loginTargetAtom } from '@state/login';

export function useOpenLogin(): (target: LoginTarget) => void {
  const setLoginTarget = useSetAtom(loginTargetAtom);

  return (target) => {
    Keyboard.dismiss();
    setLoginTarget(target);
    // Unlike push, navigate opens no second screen on a double tap.
    router.navigate('/login');
  };
}
