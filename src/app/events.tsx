export { EventsScreen as default } from '@/components/history/EventsScreen';
