import {api, queryClient} from '@api';
import {biometrics, type BiometricSensor} from '@services/biometrics';
import {useQuery} from '@tanstack/react-query';
import {noteSecurityChange, useSecurityStatus} from './security';

const SENSOR_KEY = ['biometrics'];

export interface BiometricApproval {
  sensor: BiometricSensor | null;
  available: boolean;
  enrolled: boolean;
  enrol: (pin: string) => Promise<void>;
  forget: () => Promise<void>;
}

async function enrol(pin: string): Promise<void> {
  try {
    const publicKey = await biometrics.createKey();
    await api.post('/me/device-key', {publicKey, pin});
    noteSecurityChange({hasDeviceKey: true});
  } catch (error) {
    // A key that the server may not know would fail at the next payment.
    await biometrics.deleteKey();
    throw error;
  } finally {
    await queryClient.invalidateQueries({queryKey: SENSOR_KEY});
  }
}

async function forget(): Promise<void> {
  await biometrics.deleteKey();
  await queryClient.invalidateQueries({queryKey: SENSOR_KEY});
  await api.delete('/me/device-key');
  noteSecurityChange({hasDeviceKey: false});
}

export function useBiometricApproval(): BiometricApproval {
  const status = useSecurityStatus().data;
  const {data: phone} = useQuery({
    queryKey: SENSOR_KEY,
    queryFn: async () => ({sensor: await biometrics.sensor(), hasKey: await biometrics.hasKey()}),
    networkMode: 'always',
  });
  const sensor = phone?.sensor ?? null;
  const enrolled = Boolean(sensor && phone?.hasKey && status?.hasDeviceKey);
  return {sensor, available: sensor !== null, enrolled, enrol, forget};
}
