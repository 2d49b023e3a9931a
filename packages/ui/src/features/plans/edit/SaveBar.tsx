import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { UnsavedGuard } from '../../../fields/UnsavedGuard';
import { useAction } from '../../../hooks/useAction';
import { useIsWide } from '../../../hooks/useIsWide';
import { useGoBack } from '../../../navigation/useGoBack';

interface SaveBarProps {
  hasChanges: boolean;
  /** What must be mended before the form can be saved. */
  problem: string | null;
  onSave(): Promise<unknown>;
  /** Other controls, before the Save button. */
  children: ReactNode;
  testID: string;
}

/** The footer of an editing screen. It goes back once saved, and asks if the user leaves sooner. */
export function SaveBar({
  hasChanges,
  problem,
  onSave,
  children,
  testID,
}: SaveBarProps): ReactElement {
  const isWide = useIsWide();
  const [isSaved, setIsSaved] = useState(false);
  const [refusedFor, setRefusedFor] = useState<string | null>(null);
  const save = useAction(async () => {
    setRefusedFor(problem);
    if (problem !== null) return;
    if (hasChanges) await onSave();
    setIsSaved(true);
  });

  // Leaving waits for the render in which the guard has let go.
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  return (
    <>
      <ErrorNotice
        error={save.error ?? (problem === refusedFor ? problem : null)}
        testID={`${testID}.error`}
      />
      <Row wrap>
        {children}
        <View style={isWide ? styles.wideSave : styles.save}>
          <Button kind="primary" label="Save" busy={save.busy} onPress={save.run} testID={testID} />
        </View>
      </Row>
      <UnsavedGuard when={(hasChanges || problem !== null) && !isSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1 },
  wideSave: { minWidth: 200, marginLeft: 'auto' },
});
