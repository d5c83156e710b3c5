import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices.js';

/** isDenied is true from a refused request until the user returns from system settings with the permission. */
export function useCameraPermission() {
  const { camera } = useServices().adapters;
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.hasPermission())) setIsDenied(false);
    });
    return () => subscription.remove();
  }, [camera, isDenied]);

  async function requestPermission() {
    const isGranted = await camera.requestPermission();
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
