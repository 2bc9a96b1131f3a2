export { VisitScreen as default } from '@/components/history/VisitCard';
