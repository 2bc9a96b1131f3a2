export { FeedbackScreen as default } from '@/components/settings/FeedbackScreen';
