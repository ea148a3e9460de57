import { type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { commonText } from '../../constants/common';
import { questionStore, snackStore } from '../../lib/feedback';
import { radius, sizes } from '../../lib/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Shows what `showSnack` and `confirm` ask for. */
export function Feedback(): ReactElement {
  const snack = useSyncExternalStore(snackStore.subscribe, snackStore.get);
  const question = useSyncExternalStore(questionStore.subscribe, questionStore.get);
  const dismiss = useCallback(() => snackStore.set(null), []);
  return (
    <>
      {snack && (
        <Snackbar
          key={snack.until}
          visible
          duration={snack.until - Date.now()}
          action={snack.action}
          onDismiss={dismiss}
          wrapperStyle={styles.place}
          style={styles.snack}
        >
          {snack.text}
        </Snackbar>
      )}
      {question && (
        <Dialog
          visible
          title={question.title}
          onClose={() => question.answer(false)}
          actions={
            <>
              <Button kind="secondary" label={commonText.cancel} onPress={() => question.answer(false)} />
              <Button
                kind={question.danger ? 'danger' : 'primary'}
                label={question.action}
                onPress={() => question.answer(true)}
              />
            </>
          }
        >
          {!!question.message && <Text color="subtle">{question.message}</Text>}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of a pinned button, and of the chat's composer above the tab bar.
  place: { bottom: 124, alignItems: 'center' },
  snack: { width: '92%', maxWidth: sizes.dialog, borderRadius: radius.sm },
});
