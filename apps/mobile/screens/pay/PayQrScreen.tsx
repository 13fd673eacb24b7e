import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePermission } from '@/services/usePermission';
import { CameraNeeded } from './CameraNeeded';
import { MerchantCodeSheet } from './MerchantCodeSheet';
import { Viewfinder } from './Viewfinder';

export function PayQrScreen(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const camera = usePermission('camera');
  const [hasCameraFailed, setCameraFailed] = useState(false);
  const [isTyping, setTyping] = useState(false);

  function openShop(merchantCode: string): void {
    setTyping(false);
    navigation.navigate('PayAmount', { merchantCode });
  }

  const state = hasCameraFailed ? 'unavailable' : camera.state;
  return (
    <>
      {/* Unmounting it on leaving puts out the torch and lets go of the last scan. */}
      {state === 'granted' && isFocused && (
        <Viewfinder
          paused={isTyping}
          onShop={openShop}
          onType={() => setTyping(true)}
          onError={() => setCameraFailed(true)}
        />
      )}
      {state && state !== 'granted' && (
        <CameraNeeded
          state={state}
          onAllow={hasCameraFailed ? () => setCameraFailed(false) : camera.allow}
          onType={() => setTyping(true)}
        />
      )}
      {isTyping && <MerchantCodeSheet onShop={openShop} onClose={() => setTyping(false)} />}
    </>
  );
}
