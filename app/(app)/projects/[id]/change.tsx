export { ChangeRoomsScreen as default } from '@/components/job/ChangeRoomsScreen';
