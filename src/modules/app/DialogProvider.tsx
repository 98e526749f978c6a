import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/feedback/Dialog';
import { useAppData, useAppStore } from '../../hooks/store/useAppStore';
import { ConfirmContext, type ConfirmRequest } from '../../hooks/useConfirm';

interface PendingRequest extends ConfirmRequest {
  resolve(isConfirmed: boolean): void;
}

function RecoveryDialog() {
  const { dismissRecoveryNotice } = useAppStore();
  const hasRecoveryNotice = useAppData((data) => data.hasRecoveryNotice);
  if (!hasRecoveryNotice) return null;
  return (
    <Dialog
      title="Some saved data was damaged"
      message="Eaveline kept everything it could read. Check your jobs and edges, and restore a backup if something is missing."
      onDismiss={dismissRecoveryNotice}
    >
      <Button label="OK" onPress={dismissRecoveryNotice} />
    </Dialog>
  );
}

/** Hosts the app's dialogs, one at a time. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<PendingRequest | null>(null);

  function requestConfirmation(nextRequest: ConfirmRequest): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...nextRequest, resolve }));
  }

  function answerRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request ? (
        <Dialog
          title={request.title}
          message={request.message}
          onDismiss={() => answerRequest(false)}
        >
          <Button
            label={request.confirmLabel}
            variant="danger"
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel}
            variant="secondary"
            onPress={() => answerRequest(false)}
          />
        </Dialog>
      ) : (
        <RecoveryDialog />
      )}
    </ConfirmContext>
  );
}
