import { deviceRoute } from '@/components/device/deviceRoute';
import { EventsScreen } from '@/components/history/EventsScreen';

export default deviceRoute(EventsScreen);
