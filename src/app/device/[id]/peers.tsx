import { deviceRoute } from '@/components/device/deviceRoute';
import { PeersScreen } from '@/components/site/PeersScreen';

export default deviceRoute(PeersScreen);
