export { DrawingsScreen as default } from '@/components/job/DrawingsScreen';
