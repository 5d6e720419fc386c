import { type ReactNode, use, useId, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetHostContext } from './sheetContext';
import { SPACING, type Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface SheetContentProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Colors the icon. `danger` also colors the title. */
  tone?: Tone;
  /**
   * `SheetProvider` renders these one commit after their owner. Keep the state of a text field in a
   * component inside the sheet: a value that arrives late moves the cursor.
   */
  children?: ReactNode;
  /** The buttons, with the main one first. */
  footer?: ReactNode;
}

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called only when the user swipes down, taps outside or goes back. It must clear `isOpen`. */
  onDismiss: () => void;
}

export function Sheet(props: SheetProps): ReactNode {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: SheetProps): null {
  const id = useId();
  const isOpenRef = useRef(false);
  const host = use(SheetHostContext);
  if (!host) {
    throw new Error('Sheet requires a SheetProvider ancestor');
  }

  useLayoutEffect(() => {
    isOpenRef.current = true;
    Keyboard.dismiss();
    return () => {
      isOpenRef.current = false;
      Keyboard.dismiss();
      host.closeSheet(id);
    };
  }, [host, id]);

  useLayoutEffect(() => {
    host.showSheet({
      id,
      title: props.title,
      content: <SheetContent {...props} />,
      // The library reports every close, also one that the owner asked for.
      onDismiss: () => {
        if (isOpenRef.current) {
          props.onDismiss();
        }
      },
    });
  }, [host, id, props]);

  return null;
}

function SheetContent({
  title,
  message,
  icon,
  tone,
  children,
  footer,
}: SheetContentProps): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.group}>
        <Text role="heading" variant="title" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {message !== undefined && <Text color="supportingText">{message}</Text>}
      </View>
      {children}
      {footer !== undefined && <View style={styles.group}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
