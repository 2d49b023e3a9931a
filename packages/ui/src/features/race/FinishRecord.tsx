import { formatFinishRecord, type RaceOutlook } from '@pace/core/race/outlook';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';

/** A runner in a low patch may not want to know, so it waits for a tap. */
export function FinishRecord({ outlook }: { outlook: RaceOutlook }): ReactElement | null {
  const [isShown, setIsShown] = useState(false);
  if (!outlook.finishRecord) return null;
  return (
    <>
      <Button
        kind="quiet"
        icon={isShown ? 'collapse' : 'expand'}
        label="How others fared from here"
        onPress={() => setIsShown(!isShown)}
        testID="live.showFinishRecord"
      />
      {isShown && (
        <Text testID="live.finishRecord">{formatFinishRecord(outlook.finishRecord)}</Text>
      )}
    </>
  );
}
