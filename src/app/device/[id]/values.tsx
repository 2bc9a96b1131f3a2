import { deviceRoute } from '@/components/device/deviceRoute';
import { NamedValuesScreen } from '@/components/maps/NamedValuesScreen';

export default deviceRoute(NamedValuesScreen);
