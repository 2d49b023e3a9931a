import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { RequestForm } from './RequestForm';
import { RequestList } from './RequestList';

export default function RequestRaceScreen(): ReactElement {
  const [isSaved, setIsSaved] = useState(false);
  const thanks = (
    <Notice
      tone="good"
      icon="check"
      message="Thank you. Your request is saved."
      testID="request.saved"
    >
      <Button
        label="Request another race"
        onPress={() => setIsSaved(false)}
        testID="request.another"
      />
    </Notice>
  );
  return (
    <Screen title="Request a race" testID="request.screen">
      <Columns
        firstShare={0.55}
        first={isSaved ? thanks : <RequestForm onSaved={() => setIsSaved(true)} />}
        second={<RequestList />}
      />
    </Screen>
  );
}
