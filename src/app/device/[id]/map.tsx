import { deviceRoute } from '@/components/device/deviceRoute';
import { BuiltInMapScreen } from '@/components/maps/BuiltInMapScreen';

export default deviceRoute(BuiltInMapScreen);
