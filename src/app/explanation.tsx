export { ExplanationScreen as default } from '@/components/explanation/ExplanationScreen';
