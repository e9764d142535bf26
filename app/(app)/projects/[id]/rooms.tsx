export { QuickRoomsScreen as default } from '@/components/job/QuickRoomsScreen';
