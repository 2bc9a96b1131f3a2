import { deviceRoute } from '@/components/device/deviceRoute';
import { ModelScreen } from '@/components/model/ModelScreen';

export default deviceRoute(ModelScreen);
