export { ManyRoomsScreen as default } from '@/components/job/ManyRoomsScreen';
