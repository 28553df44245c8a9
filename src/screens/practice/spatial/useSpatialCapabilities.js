import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';

const UNKNOWN_CAPABILITIES = {
  isWorldTrackingSupported: false,
  isHandTrackingSupported: false,
  isGoogleArService: false,
};

/** Returns what this device can track. Everything reads as unsupported until the check has finished. */
export function useSpatialCapabilities() {
  const { spatialSession } = useServices();
  const [capabilities, setCapabilities] = useState(UNKNOWN_CAPABILITIES);

  useEffect(() => {
    spatialSession.getCapabilities().then(setCapabilities);
  }, [spatialSession]);

  return capabilities;
}
