import { useState } from 'react';

import { strings } from '@/i18n/strings';
import { useRuntime } from '@/runtime/hooks';

import { Button } from '../controls/Button';
import { ConfirmSheet } from '../layout/ConfirmSheet';

const text = strings.targetDetail;

export function DismissBeaconButton({ mmsi }: { mmsi: number }) {
  const { traffic } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="neutral" title={text.dismissBeacon} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={text.dismissTitle}
          hint={text.dismissHint}
          confirmTitle={text.confirmDismiss}
          onConfirm={() => traffic.dismissBeacon(mmsi)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
