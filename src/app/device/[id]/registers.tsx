import { deviceRoute } from '@/components/device/deviceRoute';
import { RegistersScreen } from '@/components/registers/RegistersScreen';

export default deviceRoute(RegistersScreen);
