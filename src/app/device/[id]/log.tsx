import { deviceRoute } from '@/components/device/deviceRoute';
import { WriteLogScreen } from '@/components/write/WriteLogScreen';

export default deviceRoute(WriteLogScreen);
