import { useState, type ReactElement } from 'react';
import { LoadingIndicator, ScreenLayout } from '@/design';
import { openAppSettings, useDevicePermission } from '@/features/common';
import { scanText } from '@/i18n/scan';
import { useServices } from '@/services';
import { CameraExplainer } from './CameraExplainer';
import { LookupProgress } from './LookupProgress';
import { ScanSheet } from './ScanSheet';
import { useScanFlow } from './useScanFlow';
import { Viewfinder } from './Viewfinder';

export function ScanScreen(): ReactElement {
  const services = useServices();
  const permission = useDevicePermission(services.barcodeScanner);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const flow = useScanFlow();
  const { step, setStep } = flow;
  const access = hasCameraFailed ? 'unavailable' : permission.status;
  if (access === null) {
    return (
      <ScreenLayout title={scanText.title}>
        <LoadingIndicator />
      </ScreenLayout>
    );
  }

  const cameraActions = {
    undetermined: permission.requestPermission,
    denied: () => openAppSettings(services),
    unavailable: () => setHasCameraFailed(false),
  };
  const sharedProps = {
    onTypeNumber: () => setStep({ type: 'typing' }),
    progress: step.type === 'lookingUp' && (
      <LookupProgress
        onSkip={() => setStep({ ...step, type: 'notFound', reason: 'lookupFailed' })}
      />
    ),
  };
  return (
    <>
      {access === 'granted' ? (
        <Viewfinder
          {...sharedProps}
          hint={step.type === 'unreadableCode' ? scanText.unreadableCode : scanText.hint}
          onScan={flow.handleCode}
          onUnavailable={() => setHasCameraFailed(true)}
        />
      ) : (
        <CameraExplainer {...sharedProps} access={access} onEnableCamera={cameraActions[access]} />
      )}
      <ScanSheet flow={flow} />
    </>
  );
}
