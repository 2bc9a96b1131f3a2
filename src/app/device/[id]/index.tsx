import { deviceRoute } from '@/components/device/deviceRoute';
import { DeviceScreen } from '@/components/device/DeviceScreen';

export default deviceRoute(DeviceScreen);
