import { type ReactNode, use, useId, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetHostContext } from './sheetContext';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING, type Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export interface SheetProps {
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
  /** The buttons of a decision, with the main one first. They follow the text that they confirm. */
  footer?: ReactNode;
  /** The main button of a form. It stays above the keyboard, and the title gets a close button. */
  submitButton?: ReactNode;
  isOpen: boolean;
  /** Called only when the user closes the sheet. It must clear `isOpen`. */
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
      pinnedFooter: props.submitButton,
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
  submitButton,
  onDismiss,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const isForm = submitButton !== undefined;

  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.header, isForm && styles.formHeader]}>
        <View style={styles.headerText}>
          <Text role="heading" variant="title" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {message !== undefined && <Text color="supportingText">{message}</Text>}
        </View>
        {isForm && (
          <View style={styles.closeButton}>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
        )}
      </View>
      {children}
      {footer !== undefined && <View style={styles.group}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  headerText: { flex: 1, gap: SPACING.sm },
  // The close button's touch target extends into the sheet's padding.
  formHeader: { marginRight: -SPACING.md },
  closeButton: { marginVertical: -10 },
});
