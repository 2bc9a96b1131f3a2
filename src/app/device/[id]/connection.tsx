import { deviceRoute } from '@/components/device/deviceRoute';
import { ConnectionScreen } from '@/components/device/ConnectionScreen';

export default deviceRoute(ConnectionScreen);
