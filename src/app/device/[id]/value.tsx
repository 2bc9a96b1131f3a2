import { deviceRoute } from '@/components/device/deviceRoute';
import { ValueFormScreen } from '@/components/maps/ValueFormScreen';

export default deviceRoute(ValueFormScreen);
