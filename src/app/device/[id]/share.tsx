import { deviceRoute } from '@/components/device/deviceRoute';
import { ShareScreen } from '@/components/share/ShareScreen';

export default deviceRoute(ShareScreen);
