import { deviceRoute } from '@/components/device/deviceRoute';
import { UseMapScreen } from '@/components/maps/UseMapScreen';

export default deviceRoute(UseMapScreen);
