import { deviceRoute } from '@/components/device/deviceRoute';
import { MoveScreen } from '@/components/site/MoveScreen';

export default deviceRoute(MoveScreen);
